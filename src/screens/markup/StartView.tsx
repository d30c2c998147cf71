import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/camera/MessageScreen';
import { LoadingState } from '../../components/LoadingState';
import { spacing } from '../../theme/metrics';
import { WhiteboardIllustration } from './WhiteboardIllustration';

interface StartViewProps {
  isOpeningPhoto: boolean;
  onTakePhoto(): void;
  onPickPhoto(): void;
}

export function StartView({ isOpeningPhoto, onTakePhoto, onPickPhoto }: StartViewProps): ReactNode {
  const { t } = useTranslation();
  if (isOpeningPhoto) {
    return (
      <MessageScreen title={t('markup.title')}>
        <LoadingState message={t('markup.opening')} />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      title={t('markup.title')}
      controls={
        <>
          <Button label={t('markup.start.takePhoto')} icon="camera-outline" onPress={onTakePhoto} />
          <Button
            label={t('markup.start.pickPhoto')}
            icon="images-outline"
            tone="quiet"
            onPress={onPickPhoto}
          />
        </>
      }
    >
      <View style={styles.content}>
        <WhiteboardIllustration />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {t('markup.start.title')}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          {t('markup.start.message')}
        </AppText>
      </View>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 400 },
});
