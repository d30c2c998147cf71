import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import { useSetting } from '../../hooks/useSetting';
import { getLanguageName } from './languageNames';
import { TextLanguageList } from './TextLanguageList';

function summarizeLanguages(t: TFunction, languageTags: string[]): string {
  if (languageTags.length === 0) return t('settings.textLanguages.automatic');
  const firstName = getLanguageName(languageTags[0]);
  return languageTags.length === 1 ? firstName : `${firstName} +${languageTags.length - 1}`;
}

export function TextLanguagesRow(): ReactNode {
  const { t } = useTranslation();
  const [selectedTags, setSelectedTags] = useSetting('textLanguages');
  const { openSheet, visibility } = useSheet();
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.textLanguages.title')}
        value={summarizeLanguages(t, selectedTags)}
        onPress={openSheet}
      />
      <Sheet
        {...visibility}
        title={t('settings.textLanguages.title')}
        subtitle={t('settings.textLanguages.hint')}
        footer={<Button label={t('common.done')} onPress={visibility.onClose} />}
      >
        <TextLanguageList selectedTags={selectedTags} onChange={setSelectedTags} />
      </Sheet>
    </>
  );
}
