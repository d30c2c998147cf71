import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PhotoSourceButtons,
  type PhotoSourceButtonsProps,
} from '../../components/camera/PhotoSourceButtons';
import { Introduction } from '../../components/Introduction';
import { LoadingState } from '../../components/LoadingState';
import { MessageScreen } from '../../components/MessageScreen';
import { WhiteboardIllustration } from './WhiteboardIllustration';

interface StartViewProps extends PhotoSourceButtonsProps {
  isOpeningPhoto: boolean;
}

export function StartView({ isOpeningPhoto, ...buttonProps }: StartViewProps): ReactNode {
  const { t } = useTranslation();
  if (isOpeningPhoto) {
    return (
      <MessageScreen title={t('markup.title')}>
        <LoadingState message={t('markup.opening')} />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen title={t('markup.title')} controls={<PhotoSourceButtons {...buttonProps} />}>
      <Introduction
        illustration={<WhiteboardIllustration />}
        title={t('markup.start.title')}
        message={t('markup.start.message')}
      />
    </MessageScreen>
  );
}
