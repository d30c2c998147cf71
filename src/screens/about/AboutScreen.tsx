import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';
import { radius, spacing } from '../../theme/metrics';
import { LicenseList } from './LicenseList';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <ScrollColumn>
        <View style={styles.identity}>
          <Image
            accessibilityLabel={t('settings.about.iconLabel')}
            source={require('../../../assets/icon.png')}
            style={styles.icon}
          />
          <View>
            <AppText role="heading" variant="title" isCentered>
              {t('common.appName')}
            </AppText>
            <AppText variant="secondaryMedium" color="textSecondary" isCentered selectable>
              {t('settings.about.version', { version: Constants.expoConfig?.version })}
            </AppText>
          </View>
          <AppText color="textSecondary" isCentered>
            {t('settings.about.description')} {t('settings.about.independence')}
          </AppText>
        </View>
        <LicenseList />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  icon: { width: 88, height: 88, borderRadius: radius.sheet },
});
