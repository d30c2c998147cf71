import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filing } from '../../core/model/filing';
import { getEntryName, getParentPath } from '../../core/vault/vaultPath';
import { useRuntime } from '../../hooks/useRuntime';
import type { IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface FileRowProps {
  path: string;
  icon: IconName;
  details: string[];
  isMissing: boolean;
}

function FileRow({ path, icon, details, isMissing }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const directory = getParentPath(path) || t('destinations.values.rootDirectory');
  return (
    <ListRow
      title={getEntryName(path)}
      subtitle={[directory, ...(isMissing ? [t('filing.missing')] : details)].join(' · ')}
      icon={isMissing ? 'alert-circle-outline' : icon}
      tone={isMissing ? 'warning' : 'quiet'}
    />
  );
}

/** The attachment and the note of a Filing, each with its directory. */
export function FilingFileList({ filing, label }: { filing: Filing; label?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatters } = useRuntime();
  const { kind, attachmentPath, notePath, missingFiles = [] } = filing;
  const pageDetails = kind === 'scan' ? [t('common.pageCount', { count: filing.pageCount })] : [];
  const propertyCount = filing.properties.length;
  return (
    <ListGroup label={label}>
      {attachmentPath !== null && (
        <FileRow
          path={attachmentPath}
          icon={kind === 'scan' ? 'document-outline' : 'image-outline'}
          details={[...pageDetails, formatters.formatByteCount(filing.attachmentByteCount)]}
          isMissing={missingFiles.includes('attachment')}
        />
      )}
      <FileRow
        path={notePath}
        icon="reader-outline"
        details={propertyCount > 0 ? [t('filing.propertyCount', { count: propertyCount })] : []}
        isMissing={missingFiles.includes('note')}
      />
    </ListGroup>
  );
}
