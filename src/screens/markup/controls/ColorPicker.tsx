import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MARKUP_COLORS } from '../../../theme/markupColors';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import type { ToolSelection } from '../useToolSelection';
import { RadioOption } from './RadioOption';

const COLOR_NAMES = Object.keys(MARKUP_COLORS) as (keyof typeof MARKUP_COLORS)[];

export function ColorPicker({ selection }: { selection: ToolSelection }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('markup.colorLabel')} style={styles.row}>
      {COLOR_NAMES.map((name) => {
        const color = MARKUP_COLORS[name];
        const isSelected = color === selection.brush.color;
        // Black needs an outline on the dark panel.
        const borderColor = name === 'black' ? colors.textDisabled : color;
        return (
          <RadioOption
            key={name}
            label={t(`markup.colors.${name}`)}
            isSelected={isSelected}
            isDisabled={selection.tool === 'eraser'}
            onSelect={() => selection.updateBrush({ color })}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
              <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
            </View>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  swatch: { width: 28, height: 28, borderWidth: 1, borderRadius: radius.pill },
});
