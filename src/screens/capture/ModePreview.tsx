import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { PageMode } from '../../core/model/page';
import { spacing } from '../../theme/metrics';
import { FramedPageIllustration } from './FramedPageIllustration';

/** The illustration's share of the window's height. */
const ILLUSTRATION_HEIGHT_RATIO = 0.34;

/** Shows and says what a page will look like in `mode`. */
export function ModePreview({ mode }: { mode: PageMode }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <FramedPageIllustration
        height={height * ILLUSTRATION_HEIGHT_RATIO}
        hasColor={mode !== 'bw'}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {t('capture.ready')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`capture.modeDescriptions.${mode}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: { maxWidth: 300, gap: spacing.sm },
});
