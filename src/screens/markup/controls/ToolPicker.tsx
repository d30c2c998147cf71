import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { MARKUP_TOOLS, type ToolSelection } from '../useToolSelection';
import { RadioOption } from './RadioOption';
import { ToolIcon } from './ToolIcon';

export function ToolPicker({ selection }: { selection: ToolSelection }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentContainer, borderColor: colors.accent };
  return (
    <View role="radiogroup" aria-label={t('markup.toolLabel')} style={styles.row}>
      {MARKUP_TOOLS.map((tool) => {
        const label = t(`markup.tools.${tool}`);
        const isSelected = tool === selection.tool;
        return (
          <RadioOption
            key={tool}
            label={label}
            isSelected={isSelected}
            onSelect={() => selection.selectTool(tool)}
            style={[styles.tool, { backgroundColor: colors.surface }, isSelected && selectedStyle]}
          >
            <ToolIcon
              tool={tool}
              color={colors.text}
              markColor={tool === 'eraser' ? colors.text : selection.brushes[tool].color}
            />
            <AppText variant="secondaryMedium">{label}</AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
