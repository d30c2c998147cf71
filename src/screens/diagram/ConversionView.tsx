import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import type { StoredImage } from '../../core/model/page';
import { contentColumn, spacing } from '../../theme/metrics';
import { Panel } from './preview/Panel';
import { PhotoView } from './preview/PhotoView';
import type { ConversionPhase } from './useConversion';

interface ConversionViewProps {
  phase: ConversionPhase;
  photo: StoredImage | null;
  onCancel(): void;
}

export function ConversionView({ phase, photo, onCancel }: ConversionViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('diagram.title')} />}
      footer={
        <BottomBar hasDivider={false}>
          <Button label={t('common.cancel')} tone="neutral" onPress={onCancel} />
        </BottomBar>
      }
    >
      <View style={styles.content}>
        <Panel>{photo && phase !== 'storing' && <PhotoView photo={photo} />}</Panel>
        <Spinner size="large" />
        <View style={styles.texts}>
          <AppText aria-live="polite" variant="bar" isCentered>
            {t(`diagram.progress.${phase === 'connecting' ? 'connecting' : 'reading'}`)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('diagram.progress.privacy')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1, gap: spacing.xl, padding: spacing.lg, paddingTop: 0 },
  texts: { gap: spacing.xs },
});
