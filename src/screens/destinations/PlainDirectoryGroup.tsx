import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/sheet/useSheet';
import { VaultBrowserSheet } from '../../components/vaultBrowser/VaultBrowserSheet';
import type { Destination } from '../../core/model/destination';
import { resolveVaultSettings } from '../../core/vault/resolveVaultSettings';
import { describeSetting } from './describeSetting';
import { useUpdateOverrides } from './useUpdateOverrides';

/** The PDF is beside its note in a plain directory, so `noteDirectory` is the only setting. */
export function PlainDirectoryGroup({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { openSheet, visibility } = useSheet();
  const updateOverrides = useUpdateOverrides(destination.id);
  const settings = resolveVaultSettings(destination);
  const title = t('destinations.settingNames.plainDirectory');
  return (
    <>
      <ListGroup
        label={t('destinations.details.locationsLabel')}
        footnote={t('destinations.details.plainFootnote')}
      >
        <ListRow
          icon="documents-outline"
          title={title}
          subtitle={describeSetting(t, settings, 'noteDirectory')}
          onPress={openSheet}
        />
      </ListGroup>
      <VaultBrowserSheet
        {...visibility}
        title={title}
        destination={destination}
        mode="directory"
        initialDirectory={settings.noteDirectory}
        onSelect={(path) => updateOverrides({ noteDirectory: path === '' ? undefined : path })}
      />
    </>
  );
}
