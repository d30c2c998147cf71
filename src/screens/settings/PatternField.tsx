import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { insertPlaceholder, type TextSelection } from './insertPlaceholder';

const PLACEHOLDERS = [
  { name: 'title', text: '{title}' },
  { name: 'date', text: '{date:YYYY-MM-DD}' },
  { name: 'year', text: '{date:YYYY}' },
  { name: 'month', text: '{date:MM}' },
  { name: 'day', text: '{date:DD}' },
] as const;

interface PatternFieldProps {
  pattern: string;
  errorMessage: string | undefined;
  onChange(pattern: string): void;
}

/** The file name pattern, with a button for each placeholder that inserts it at the cursor. */
export function PatternField({ pattern, errorMessage, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectionRef = useRef<TextSelection>({ start: Infinity, end: Infinity });

  function insertAtCursor(placeholder: string): void {
    const result = insertPlaceholder(pattern, selectionRef.current, placeholder);
    selectionRef.current = { start: result.cursorIndex, end: result.cursorIndex };
    onChange(result.pattern);
  }

  return (
    <>
      <TextField
        label={t('settings.fileName.pattern')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={pattern}
        errorMessage={errorMessage}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <View style={styles.chips}>
        {PLACEHOLDERS.map(({ name, text }) => {
          const label = t(`settings.fileName.placeholders.${name}`);
          return (
            <Touchable
              key={name}
              aria-label={t('settings.fileName.insert', { placeholder: label })}
              onPress={() => insertAtCursor(text)}
              style={[styles.chip, { backgroundColor: colors.accentSurface }]}
            >
              <AppText variant="secondaryStrong" color="accent" isCentered>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});
