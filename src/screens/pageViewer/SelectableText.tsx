import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/ThemeContext';
import { typography } from '../../theme/typography';

/**
 * Text of which any range can be selected. On iOS a selectable Text only copies as a whole, and on
 * Android a read-only TextInput cannot be selected.
 */
export function SelectableText({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return Platform.OS === 'ios' ? (
    <TextInput
      value={text}
      readOnly
      multiline
      scrollEnabled={false}
      style={[typography.body, styles.text, { color: colors.text }]}
    />
  ) : (
    <AppText selectable style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: 24 } });
