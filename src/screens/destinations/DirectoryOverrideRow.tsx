import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowChevron } from '../../components/RowChevron';
import { useSheet } from '../../components/sheet/useSheet';
import { VaultBrowserSheet } from '../../components/vaultBrowser/VaultBrowserSheet';
import { OverrideRow, type OverrideRowProps } from './OverrideRow';

type DirectorySettingName = 'noteDirectory' | 'attachmentDirectory' | 'templateDirectories';

interface DirectoryOverrideRowProps extends OverrideRowProps<DirectorySettingName> {
  onSelect(path: string): void;
}

/** An OverrideRow that also offers every directory of the vault. */
export function DirectoryOverrideRow({
  onSelect,
  ...rowProps
}: DirectoryOverrideRowProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet, visibility } = useSheet();
  return (
    <>
      <OverrideRow
        {...rowProps}
        extraActions={[
          {
            title: t('destinations.details.otherDirectory'),
            trailing: <RowChevron />,
            onPress: openSheet,
          },
        ]}
      />
      <VaultBrowserSheet
        {...visibility}
        title={t(`destinations.settingNames.${rowProps.name}`)}
        destination={rowProps.destination}
        mode="directory"
        initialDirectory=""
        onSelect={onSelect}
      />
    </>
  );
}
