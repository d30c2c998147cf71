import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Size } from '../../core/model/geometry';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { RING_INSET } from './gridLayout';

interface AddPagesTileProps {
  size: Size;
  onPress(): void;
}

/** The grid's last cell. It cannot be dragged, and no page can be dropped after it. */
export function AddPagesTile({ size, onPress }: AddPagesTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sortable.Handle mode="fixed-order">
      <Touchable
        aria-label={t('pages.add.title')}
        onPress={() => onPress()}
        style={[styles.tile, size, { borderColor: colors.accent }]}
      >
        <Icon name="add-circle" size={28} color="accent" />
        <AppText
          variant="secondaryStrong"
          color="accent"
          isCentered
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {t('pages.add.title')}
        </AppText>
      </Touchable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: RING_INSET,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.page,
  },
});
