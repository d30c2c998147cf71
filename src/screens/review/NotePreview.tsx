import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { LongText } from '../../components/LongText';
import { useRuntime } from '../../hooks/useRuntime';
import { renderFilingNote } from '../../workflows/saving/renderFilingNote';
import { useFilePaths } from './useFilePaths';
import type { Review } from './useReview';

const MAX_LINE_COUNT = 300;

export function NotePreview({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const paths = useFilePaths(review);
  if (!paths) return <LoadingState message={t('review.preparing')} />;
  const lines = renderFilingNote(runtime, review.context, review.plan, paths).trimEnd().split('\n');
  return (
    <ListGroup footnote={lines.length > MAX_LINE_COUNT ? t('review.preview.truncated') : undefined}>
      <ListRow title={paths.notePath} icon="reader-outline" />
      <LongText variant="code" lines={lines.slice(0, MAX_LINE_COUNT)} />
    </ListGroup>
  );
}
