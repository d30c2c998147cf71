import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollColumn } from '../../../components/ScrollColumn';
import { TextButton } from '../../../components/TextButton';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { useModelAvailability } from '../../../hooks/useModelAvailability';
import { useSetting } from '../../../hooks/useSetting';
import type { LanguageModelAvailability } from '../../../workflows/languageModel/askLanguageModel';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { ConversionIllustration } from './ConversionIllustration';

interface PhotoActions {
  onTakePhoto(): void;
  onPickPhoto(): void;
  onStartFromPhoto(): void;
}

function PhotoButtons({
  availability,
  onTakePhoto,
  onPickPhoto,
  onStartFromPhoto,
}: PhotoActions & { availability: LanguageModelAvailability }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [, setIsModelEnabled] = useSetting('isLanguageModelEnabled');
  if (availability === 'available') {
    return (
      <>
        <Button label={t('diagram.start.takePhoto')} icon="camera-outline" onPress={onTakePhoto} />
        <Button
          label={t('diagram.start.pickPhoto')}
          icon="images-outline"
          tone="quiet"
          onPress={onPickPhoto}
        />
      </>
    );
  }
  const isSwitchedOff = availability === 'disabledInApp' || availability === 'disabledInSystem';
  const showInstructions = (): void =>
    showToast({ message: t('settings.languageModel.statuses.disabledInSystem') });
  return (
    <>
      {availability === 'disabledInApp' && (
        <Button label={t('diagram.start.switchOn')} onPress={() => setIsModelEnabled(true)} />
      )}
      {availability === 'disabledInSystem' && (
        <Button
          label={t('capture.camera.openSettings')}
          onPress={() => openSettings().catch(showInstructions)}
        />
      )}
      <Button
        label={t('diagram.start.fromPhoto')}
        icon="camera-outline"
        tone={isSwitchedOff ? 'quiet' : 'primary'}
        onPress={onStartFromPhoto}
      />
    </>
  );
}

export function StartView({
  onStartFromScratch,
  ...photoActions
}: PhotoActions & { onStartFromScratch(): void }): ReactNode {
  const { t } = useTranslation();
  const availability = useModelAvailability();
  const isShort = useIsShortWindow();
  const header = <ScreenHeader title={t('diagram.title')} />;
  if (availability === null) {
    return (
      <Screen header={header}>
        <LoadingState message={t('common.loading')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <BottomBar hasDivider={false}>
          <PhotoButtons availability={availability} {...photoActions} />
          <TextButton label={t('diagram.start.fromScratch')} onPress={onStartFromScratch} />
        </BottomBar>
      }
    >
      <ScrollColumn contentStyle={styles.content}>
        {!isShort && <ConversionIllustration isAutomatic={availability === 'available'} />}
        <AppText role="heading" variant="title" isCentered style={styles.text}>
          {t(`diagram.start.${availability}.title`)}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.text}>
          {t(`diagram.start.${availability}.message`)}
        </AppText>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: 0 },
  text: { maxWidth: 340 },
});
