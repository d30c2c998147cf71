import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRUSH_SIZES, type BrushSize } from '../../../core/markup/brush';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import type { ToolSelection } from '../useToolSelection';
import { RadioOption } from './RadioOption';

const LINE_HEIGHTS: Record<BrushSize, number> = { thin: 2, medium: 4, thick: 7, extraThick: 11 };

export function SizePicker({ selection }: { selection: ToolSelection }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('markup.sizeLabel')}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {BRUSH_SIZES.map((size) => {
        const isSelected = size === selection.brush.size;
        const backgroundColor = isSelected ? colors.text : colors.textSecondary;
        return (
          <RadioOption
            key={size}
            label={t(`markup.sizes.${size}`)}
            isSelected={isSelected}
            isDisabled={selection.tool === 'eraser'}
            onSelect={() => selection.updateBrush({ size })}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceVariant }]}
          >
            <View style={[styles.line, { height: LINE_HEIGHTS[size], backgroundColor }]} />
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', borderRadius: radius.control },
  segment: { flex: 1 },
  line: { width: 24, borderRadius: radius.pill },
});
