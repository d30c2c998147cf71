import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ChoiceSheet } from '../../components/sheet/ChoiceSheet';
import { useSheet } from '../../components/sheet/useSheet';
import { PAGE_MODES } from '../../core/model/page';
import { APPEARANCES, PAPER_SIZES, type Settings } from '../../core/model/settings';
import { useSetting } from '../../hooks/useSetting';

const MODE_ICONS = {
  document: 'document-text-outline',
  bw: 'contrast-outline',
  photo: 'image-outline',
} as const;
const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

type ChoiceSettingName = 'defaultMode' | 'paperSize' | 'appearance';

interface ChoiceRowProps<Name extends ChoiceSettingName> {
  name: Name;
  icon: IconName;
  title: string;
  hint?: string;
  options: { value: Settings[Name]; title: string; subtitle?: string; icon?: IconName }[];
}

function ChoiceRow<Name extends ChoiceSettingName>({
  name,
  icon,
  title,
  hint,
  options,
}: ChoiceRowProps<Name>): ReactNode {
  const [value, setValue] = useSetting(name);
  const { openSheet, visibility } = useSheet();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.title} onPress={openSheet} />
      <ChoiceSheet
        {...visibility}
        title={title}
        subtitle={hint}
        options={options}
        value={value}
        onChange={setValue}
      />
    </>
  );
}

export function DefaultModeRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      name="defaultMode"
      icon="contrast"
      title={t('settings.defaultMode.title')}
      hint={t('settings.defaultMode.hint')}
      options={PAGE_MODES.map((value) => ({
        value,
        icon: MODE_ICONS[value],
        title: t(`common.modes.${value}`),
        subtitle: t(`settings.defaultMode.descriptions.${value}`),
      }))}
    />
  );
}

export function PaperSizeRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      name="paperSize"
      icon="document-outline"
      title={t('settings.paperSize.title')}
      hint={t('settings.paperSize.hint')}
      options={PAPER_SIZES.map((value) => ({
        value,
        title: t(`settings.paperSize.names.${value}`),
        subtitle: t(`settings.paperSize.descriptions.${value}`),
      }))}
    />
  );
}

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      name="appearance"
      icon="moon-outline"
      title={t('settings.appearance.title')}
      options={APPEARANCES.map((value) => ({
        value,
        icon: APPEARANCE_ICONS[value],
        title: t(`settings.appearance.names.${value}`),
      }))}
    />
  );
}
