import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import {
  PhotoSourceButtons,
  type PhotoSourceButtonsProps,
} from '../../../components/camera/PhotoSourceButtons';
import { Introduction } from '../../../components/Introduction';
import { LoadingState } from '../../../components/LoadingState';
import { OpenSettingsButton } from '../../../components/OpenSettingsButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollColumn } from '../../../components/ScrollColumn';
import { TextButton } from '../../../components/TextButton';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useModelAvailability } from '../../../hooks/useModelAvailability';
import { useSetting } from '../../../hooks/useSetting';
import type { LanguageModelAvailability } from '../../../workflows/languageModel/askLanguageModel';
import { ConversionIllustration } from './ConversionIllustration';

interface PhotoActions extends PhotoSourceButtonsProps {
  onStartFromPhoto(): void;
}

function PhotoButtons({
  availability,
  onStartFromPhoto,
  ...buttonProps
}: PhotoActions & { availability: LanguageModelAvailability }): ReactNode {
  const { t } = useTranslation();
  const [, setIsModelEnabled] = useSetting('isLanguageModelEnabled');
  if (availability === 'available') return <PhotoSourceButtons {...buttonProps} />;
  const isSwitchedOff = availability === 'disabledInApp' || availability === 'disabledInSystem';
  return (
    <>
      {availability === 'disabledInApp' && (
        <Button label={t('diagram.start.switchOn')} onPress={() => setIsModelEnabled(true)} />
      )}
      {availability === 'disabledInSystem' && (
        <OpenSettingsButton instructions={t('settings.languageModel.statuses.disabledInSystem')} />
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
  const isShortWindow = useIsShortWindow();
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
        <Introduction
          illustration={
            !isShortWindow && <ConversionIllustration isAutomatic={availability === 'available'} />
          }
          title={t(`diagram.start.${availability}.title`)}
          message={t(`diagram.start.${availability}.message`)}
        />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0, paddingBottom: 0 } });
