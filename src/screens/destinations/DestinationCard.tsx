import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DestinationRow } from '../../components/destinations/DestinationRow';
import { RowChevron } from '../../components/RowChevron';
import { Touchable } from '../../components/Touchable';
import type { Destination } from '../../core/model/destination';
import { resolveVaultSettings } from '../../core/vault/resolveVaultSettings';
import { useDestination } from '../../hooks/useDestination';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { describeSetting } from './describeSetting';

export function DestinationCard({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [, setActiveDestinationId] = useSetting('activeDestinationId');
  const isActive = useDestination(null)?.id === destination.id;
  const settings = resolveVaultSettings(destination);
  const summaryLines = settings.isVault
    ? ([
        { labelKey: 'noteDirectory', name: 'noteDirectory' },
        { labelKey: 'attachmentDirectory', name: 'attachmentDirectory' },
      ] as const)
    : ([{ labelKey: 'plainDirectory', name: 'noteDirectory' }] as const);

  return (
    <Card style={[styles.card, isActive && { borderColor: colors.accent }]}>
      <DestinationRow
        destination={destination}
        isSelected={isActive}
        onPress={() => setActiveDestinationId(destination.id)}
      />
      <Touchable
        accessibilityHint={destination.displayName}
        onPress={() => router.push(`/destination/${destination.id}`)}
        style={[styles.summary, { borderColor: colors.border }]}
      >
        <View style={styles.lines}>
          <AppText variant="secondaryStrong" color="accent">
            {t('destinations.details.open')}
          </AppText>
          {summaryLines.map(({ labelKey, name }) => (
            <AppText key={name} variant="secondary" color="textSecondary" numberOfLines={2}>
              {t(`destinations.settingNames.${labelKey}`)}:{' '}
              <AppText variant="secondaryMedium">{describeSetting(t, settings, name)}</AppText>
            </AppText>
          ))}
        </View>
        <RowChevron />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  lines: { flex: 1, gap: 2 },
});
