import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Page } from '../../core/model/page';
import { computeMedian } from '../../core/ocr/median';
import { estimatePdfByteCount } from '../../core/pdf/estimatePdfByteCount';
import { useRuntime } from '../../hooks/useRuntime';

/** A page without an output counts as a typical one. Null while no page has an output. */
function estimateByteCount(pages: Page[]): number | null {
  const knownByteCounts = pages.flatMap(({ output }) => output?.byteCount ?? []);
  if (knownByteCounts.length === 0) return null;
  const medianByteCount = computeMedian(knownByteCounts);
  return estimatePdfByteCount(pages.map(({ output }) => output?.byteCount ?? medianByteCount));
}

interface EditorHeaderProps {
  pages: Page[];
  onOpenMenu(): void;
}

export function EditorHeader({ pages, onOpenMenu }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatters } = useRuntime();
  const byteCount = estimateByteCount(pages);
  const details = [
    t('common.pageCount', { count: pages.length }),
    byteCount !== null &&
      t('pages.approximateSize', { size: formatters.formatByteCount(byteCount) }),
  ];
  return (
    <ScreenHeader
      title={t('pages.title')}
      subtitle={details.filter(Boolean).join(' · ')}
      hasDivider
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('common.moreActions')}
          onPress={onOpenMenu}
        />
      }
    />
  );
}
