import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radius, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const CHIP_HEIGHT = 30;
const CHIP_HIT_SLOP = 7;

interface ItemChipsProps {
  items: string[];
  addLabel: string;
  onChange(items: string[]): void;
  onAdd(): void;
}

export function ItemChips({ items, addLabel, onChange, onAdd }: ItemChipsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.chips}>
      {items.map((item, itemIndex) => (
        <Touchable
          key={itemIndex}
          aria-label={t('review.removeItem', { item })}
          hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
          onPress={() => onChange(items.filter((_, index) => index !== itemIndex))}
          style={[styles.chip, { backgroundColor: colors.surfaceVariant }]}
        >
          <AppText variant="secondaryMedium" style={styles.label}>
            {item}
          </AppText>
          <Icon name="close" size={14} />
        </Touchable>
      ))}
      <Touchable aria-label={addLabel} hitSlop={spacing.sm} onPress={() => onAdd()}>
        <Icon name="add-circle-outline" size={28} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  chip: {
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.panel,
  },
  label: { flexShrink: 1 },
});
