import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FilingFileList } from '../../components/documents/FilingFileList';
import { useFilingActions } from '../../components/documents/useFilingActions';
import { Icon } from '../../components/Icon';
import { PageImage } from '../../components/PageImage';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TextButton } from '../../components/TextButton';
import type { Filing } from '../../core/model/filing';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { returnToHome } from '../../navigation/routes';
import { radius, shadows, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { findFilingThumbnailPath } from '../../workflows/storage/storagePaths';
import { NotFoundScreen } from '../notFound/NotFoundScreen';

const PAGE_SIZE = { width: 160, height: 226 };
const SMALL_PAGE_SIZE = { width: 106, height: 150 };
const SHORT_WINDOW_HEIGHT = 780;
const CHECK_SIZE = 60;

function SavedView({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const destination = useRecord(useRuntime().stores.destinations, filing.destinationId);
  const { shareAction, openNoteAction } = useFilingActions(filing);
  const thumbnailPath = findFilingThumbnailPath(filing);
  return (
    <Screen
      header={<View style={{ height: top }} />}
      footer={
        <BottomBar hasDivider={false}>
          <ButtonRow>
            <Button
              label={shareAction.title}
              icon={shareAction.icon}
              tone="quiet"
              onPress={shareAction.onPress}
            />
            <Button
              label={t('review.saved.scanAnother')}
              icon="scan"
              tone="quiet"
              onPress={() => router.replace('/capture')}
            />
          </ButtonRow>
          <Button label={t('common.done')} onPress={returnToHome} />
        </BottomBar>
      }
    >
      <ScrollColumn contentStyle={styles.content}>
        <View style={styles.page}>
          <PageImage
            path={thumbnailPath}
            size={windowHeight < SHORT_WINDOW_HEIGHT ? SMALL_PAGE_SIZE : PAGE_SIZE}
          >
            {thumbnailPath === null && (
              <Icon name="git-network-outline" size={56} color="primary" />
            )}
          </PageImage>
          <Animated.View
            entering={ZoomIn.delay(150).duration(220)}
            style={[
              styles.check,
              { backgroundColor: colors.successFill, borderColor: colors.background },
            ]}
          >
            <Icon name="checkmark" size={30} color="onPrimary" />
          </Animated.View>
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" isCentered>
            {t('review.saved.title', { name: destination?.displayName })}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {filing.title}
          </AppText>
        </View>
        <FilingFileList filing={filing} />
        {openNoteAction && (
          <TextButton
            label={openNoteAction.title}
            trailingIcon="open-outline"
            onPress={openNoteAction.onPress}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}

export function SavedScreen(): ReactNode {
  const { filingId } = useLocalSearchParams<{ filingId: string }>();
  const filing = useRecord(useRuntime().stores.filings, filingId);
  return filing ? <SavedView filing={filing} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.xl, paddingBottom: spacing.sm },
  page: { alignSelf: 'center', borderRadius: radius.page, boxShadow: shadows.floating },
  check: {
    position: 'absolute',
    right: -24,
    bottom: -14,
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.pill,
  },
  titles: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.md },
});
