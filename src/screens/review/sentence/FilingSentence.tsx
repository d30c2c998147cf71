import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../components/sheet/useSheet';
import { VaultBrowserSheet } from '../../../components/vaultBrowser/VaultBrowserSheet';
import { validateFileName } from '../../../core/vault/fileName';
import { useChooseDestination } from '../../../hooks/useChooseDestination';
import { useFilePaths } from '../useFilePaths';
import type { Review } from '../useReview';
import { FileNameSheet } from './FileNameSheet';
import { SentenceText, type SentenceToken } from './SentenceText';
import { TitleSheet } from './TitleSheet';

type DirectoryField = 'pdfDirectory' | 'noteDirectory';

export function FilingSentence({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { draft, destination, context, plan, applyEdits } = review;
  const { chooseDestination } = useChooseDestination();
  const paths = useFilePaths(review);
  const titleSheet = useSheet();
  const fileNameSheet = useSheet();
  const { subject: directoryField, ...directorySheet } = useSheet<DirectoryField>();
  const isFileNameValid = validateFileName(plan.fileName) === null;

  const createDirectoryToken = (field: DirectoryField): SentenceToken => ({
    text: plan[field] || (destination?.displayName ?? t('review.noDestination')),
    label: t(`review.tokens.${field}`),
    onPress: destination ? () => directorySheet.openSheet(field) : chooseDestination,
  });

  return (
    <>
      <SentenceText
        pattern={t(
          `review.sentence.${draft.kind}.${context.vaultSettings.isVault ? 'vault' : 'plain'}`,
        )}
        tokens={{
          title: {
            text: plan.title,
            label: t('review.tokens.title'),
            onPress: titleSheet.openSheet,
          },
          pdfDirectory: createDirectoryToken('pdfDirectory'),
          noteDirectory: createDirectoryToken('noteDirectory'),
          fileName: {
            text: (isFileNameValid && paths?.fileName) || plan.fileName,
            label: t('review.tokens.fileName'),
            isInvalid: !isFileNameValid,
            onPress: fileNameSheet.openSheet,
          },
        }}
      />
      <TitleSheet
        key={`title-${titleSheet.openCount}`}
        {...titleSheet.visibility}
        review={review}
      />
      <FileNameSheet
        key={`name-${fileNameSheet.openCount}`}
        {...fileNameSheet.visibility}
        review={review}
      />
      {destination && directoryField && (
        <VaultBrowserSheet
          {...directorySheet.visibility}
          title={t(`review.tokens.${directoryField}`)}
          destination={destination}
          mode="directory"
          initialDirectory={plan[directoryField]}
          onSelect={(path) => applyEdits({ [directoryField]: path })}
        />
      )}
    </>
  );
}
