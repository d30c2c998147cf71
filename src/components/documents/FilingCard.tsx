import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Filing } from '../../core/model/filing';
import { useRuntime } from '../../hooks/useRuntime';
import { findFilingThumbnailPath } from '../../workflows/storage/storagePaths';
import { DocumentCard, type DocumentCardProps } from './DocumentCard';
import { formatFilingDetails } from './formatFilingDetails';

interface FilingCardProps extends Pick<
  DocumentCardProps,
  'layout' | 'title' | 'children' | 'onShowActions'
> {
  filing: Filing;
}

export function FilingCard({ filing, ...cardProps }: FilingCardProps): ReactNode {
  const runtime = useRuntime();
  return (
    <DocumentCard
      {...cardProps}
      details={formatFilingDetails(runtime, filing)}
      thumbnailPath={findFilingThumbnailPath(filing)}
      placeholderIcon="git-network-outline"
      onPress={() => router.navigate(`/filing/${filing.id}`)}
    />
  );
}
