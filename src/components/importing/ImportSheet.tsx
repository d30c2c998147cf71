import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/describeFailure';
import type { ImportProgress } from '../../workflows/importing/decodePages';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet, type SheetVisibility } from '../sheet/Sheet';
import type { SheetPanelProps } from '../sheet/SheetPanel';
import { GroupingChoices } from './GroupingChoices';
import { ImportProgressBar } from './ImportProgressBar';
import type { ImportPrompt } from './importPrompt';
import { PasswordForm } from './PasswordForm';

interface ImportSheetProps extends SheetVisibility {
  /** Null shows the progress. */
  prompt: ImportPrompt | null;
  progress: ImportProgress | null;
}

function buildContent(
  t: TFunction,
  { prompt, progress, onClose }: ImportSheetProps,
): Omit<SheetPanelProps, 'onClose'> {
  switch (prompt?.kind) {
    case 'grouping':
      return {
        title: t('capture.grouping.title'),
        subtitle: t('capture.grouping.subtitle', { fileCount: prompt.fileCount }),
        children: <GroupingChoices {...prompt} />,
      };
    case 'password':
      return {
        title: t('capture.password.title'),
        subtitle: prompt.fileName,
        children: <PasswordForm {...prompt} />,
      };
    case 'failures': {
      const count = prompt.importedPageCount;
      return {
        title: t(count > 0 ? 'capture.failures.partialTitle' : 'capture.failures.noneTitle'),
        subtitle: count > 0 ? t('capture.failures.added', { count }) : undefined,
        children: prompt.failures.map((failure, failureIndex) => (
          <Banner key={failureIndex} message={describeFailure(t, failure)} />
        )),
        footer: <Button label={t('capture.failures.continue')} onPress={onClose} />,
      };
    }
    default:
      return {
        title: t('capture.progress.title'),
        children: <ImportProgressBar progress={progress} />,
        footer: <Button label={t('common.cancel')} tone="neutral" onPress={onClose} />,
      };
  }
}

/** One Sheet serves every step, because iOS cannot present a Modal while another is closing. */
export function ImportSheet(props: ImportSheetProps): ReactNode {
  const { t } = useTranslation();
  return <Sheet isVisible={props.isVisible} onClose={props.onClose} {...buildContent(t, props)} />;
}
