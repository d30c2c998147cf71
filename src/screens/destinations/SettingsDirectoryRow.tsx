import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ChoiceSheet } from '../../components/sheet/ChoiceSheet';
import { useSheet } from '../../components/sheet/useSheet';
import type { Destination } from '../../core/model/destination';
import { useUpdateOverrides } from './useUpdateOverrides';

/** It cannot equal a candidate, since each of those starts with a dot. */
const AUTOMATIC = 'automatic';

/** Pressable only when the vault has several settings directories. */
export function SettingsDirectoryRow({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { openSheet, visibility } = useSheet();
  const updateOverrides = useUpdateOverrides(destination.id);
  const { settingsDirectory, settingsDirectoryCandidates: candidates } =
    destination.detectedSettings;
  const title = t('destinations.settingNames.settingsDirectory');
  return (
    <>
      <ListRow
        icon="options-outline"
        title={title}
        subtitle={settingsDirectory ?? undefined}
        onPress={candidates.length > 1 ? openSheet : undefined}
      />
      <ChoiceSheet
        {...visibility}
        title={title}
        options={[
          { value: AUTOMATIC, title: t('destinations.values.automatic'), subtitle: candidates[0] },
          ...candidates.map((name) => ({ value: name, title: name })),
        ]}
        value={destination.overrides.settingsDirectory ?? AUTOMATIC}
        onChange={(name) =>
          updateOverrides({ settingsDirectory: name === AUTOMATIC ? undefined : name })
        }
      />
    </>
  );
}
