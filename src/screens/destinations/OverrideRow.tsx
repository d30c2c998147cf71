import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ActionSheet, type SheetAction } from '../../components/sheet/ActionSheet';
import { useSheet } from '../../components/sheet/useSheet';
import type { Destination, VaultOverrides } from '../../core/model/destination';
import { resolveVaultSettings } from '../../core/vault/resolveVaultSettings';
import { describeSetting, type SettingName } from './describeSetting';
import { useUpdateOverrides } from './useUpdateOverrides';

export interface OverrideRowProps<Name extends SettingName> {
  destination: Destination;
  name: Name;
  icon: IconName;
  /** The values to offer besides the detected one and the current override. */
  presets?: readonly VaultOverrides[Name][];
  /** Listed after the values. */
  extraActions?: SheetAction[];
}

/** One vault setting. Its sheet overrides the detected value, or returns to it. */
export function OverrideRow<Name extends SettingName>({
  destination: { id, detectedSettings, overrides },
  name,
  icon,
  presets = [],
  extraActions = [],
}: OverrideRowProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { openSheet, visibility } = useSheet();
  const updateOverrides = useUpdateOverrides(id);
  const title = t(`destinations.settingNames.${name as SettingName}`);
  const override = overrides[name];

  function describeValue(value: VaultOverrides[Name]): string {
    const settings = resolveVaultSettings({ detectedSettings, overrides: { [name]: value } });
    return describeSetting(t, settings, name);
  }

  function createChoice(value: VaultOverrides[Name]): SheetAction {
    return {
      role: 'radio',
      title: value === undefined ? t('destinations.details.useDetected') : describeValue(value),
      subtitle: value === undefined ? describeValue(value) : undefined,
      isChecked: value === override,
      onPress: () => updateOverrides({ [name]: value }),
    };
  }

  const values = new Set([undefined, ...presets, override]);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={describeValue(override)}
        onPress={openSheet}
        accessory={
          override !== undefined && (
            <View>
              <Badge label={t('destinations.details.overridden')} tone="accent" />
            </View>
          )
        }
      />
      <ActionSheet
        {...visibility}
        title={title}
        actions={[...Array.from(values, createChoice), ...extraActions]}
      />
    </>
  );
}
