import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportProgress } from '../../workflows/importing/decodePages';
import { ProgressBar } from '../ProgressBar';

/** `progress` is null while the files are being opened. */
export function ImportProgressBar({ progress }: { progress: ImportProgress | null }): ReactNode {
  const { t } = useTranslation();
  if (!progress) return <ProgressBar label={t('capture.progress.opening')} progress={0} />;
  const { pageNumber, pageCount } = progress;
  return (
    <ProgressBar
      label={t('common.pagePosition', { pageNumber, pageCount })}
      // The current page counts as half done.
      progress={(pageNumber - 0.5) / pageCount}
    />
  );
}
