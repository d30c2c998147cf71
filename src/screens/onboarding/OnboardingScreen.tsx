import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RefusedDirectoriesNote } from '../../components/destinations/RefusedDirectoriesNote';
import { useChooseDestination } from '../../hooks/useChooseDestination';
import { useDestination } from '../../hooks/useDestination';
import { radius } from '../../theme/metrics';
import { FeatureList } from './FeatureList';
import { OnboardingLayout } from './OnboardingLayout';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const destination = useDestination(null);
  const { chooseDestination, isChoosing } = useChooseDestination();
  const [isDenied, setIsDenied] = useState(false);

  async function requestGrant(): Promise<void> {
    setIsDenied((await chooseDestination()) === null);
  }

  if (destination) return <Redirect href="/" />;
  return (
    <OnboardingLayout
      hasLongContent={isDenied}
      actions={
        <>
          <Button
            label={t('destinations.choose')}
            isBusy={isChoosing}
            onPress={requestGrant}
            style={styles.pillButton}
          />
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('onboarding.hint')}
          </AppText>
        </>
      }
    >
      {isDenied ? (
        <View>
          <Banner
            title={t('destinations.reconnect.title')}
            message={t('onboarding.denied')}
            onPress={requestGrant}
          />
          <RefusedDirectoriesNote isInitiallyExpanded />
        </View>
      ) : (
        <FeatureList />
      )}
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  pillButton: { minHeight: 56, borderRadius: radius.pill },
});
