import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme/metrics';

const FEATURES = [
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'search', icon: 'search-outline' },
  { name: 'filing', icon: 'folder-open-outline' },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.feature}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`onboarding.features.${name}.title`)}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`onboarding.features.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
