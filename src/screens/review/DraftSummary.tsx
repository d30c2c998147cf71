import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { findPageFailure } from '../../components/pages/findPageFailure';
import { formatDraftDetails } from '../../components/pages/formatDraftDetails';
import { PagePreview } from '../../components/pages/PagePreview';
import { Touchable } from '../../components/Touchable';
import type { Draft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import { isPagePending } from '../../core/model/pageStatus';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { joinDetails } from '../../i18n/joinDetails';
import { buildDraftHref } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

const THUMBNAIL_BOUNDS = { width: 56, height: 78 };
const MAX_THUMBNAIL_COUNT = 3;

function getTextStatus(pages: Page[]): 'searchable' | 'notRead' | 'noText' {
  if (pages.some(({ output }) => output?.wordCount)) return 'searchable';
  return pages.some(findPageFailure) ? 'notRead' : 'noText';
}

function describeText(t: TFunction, pages: Page[]): string {
  const pendingCount = pages.filter(isPagePending).length;
  if (pendingCount > 0)
    return t('review.progress.reading', {
      pageNumber: pages.length - pendingCount + 1,
      count: pages.length,
    });
  const redactionCount = pages.flatMap(({ redactions }) => redactions).length;
  return joinDetails([
    t(`review.summary.${getTextStatus(pages)}`),
    ...(redactionCount > 0 ? [t('common.redactionCount', { count: redactionCount })] : []),
  ]);
}

interface DraftSummaryProps {
  draft: Draft;
  hasThumbnails: boolean;
}

export function DraftSummary({
  draft: { id, kind, pages },
  hasThumbnails,
}: DraftSummaryProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const thumbnailCount = useIsLargeText() ? 1 : MAX_THUMBNAIL_COUNT;
  const content = (
    <>
      {hasThumbnails &&
        pages
          .slice(0, thumbnailCount)
          .map((page) => (
            <PagePreview
              key={page.id}
              kind="thumbnail"
              page={page}
              bounds={THUMBNAIL_BOUNDS}
              canShowSource
            />
          ))}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {kind === 'scan' ? formatDraftDetails(runtime, pages) : t('home.markedUpPhoto')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {describeText(t, pages)}
        </AppText>
      </View>
    </>
  );
  if (kind !== 'scan') return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable
      accessibilityHint={t('review.editPages')}
      onPress={() => router.dismissTo(buildDraftHref(id, 'pages'))}
      style={styles.summary}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingLeft: spacing.xs },
});
