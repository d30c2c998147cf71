import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheet } from '../../components/sheet/useSheet';
import { DEFAULT_SETTINGS } from '../../core/model/settings';
import { formatFileName, validateFileNamePattern } from '../../core/vault/formatFileName';
import { useSetting } from '../../hooks/useSetting';
import { PatternField } from './PatternField';

/** Its day and month differ, so the example shows their order. */
const EXAMPLE_DATE = '2025-03-04';

export function FileNameRow(): ReactNode {
  const { t } = useTranslation();
  const [storedPattern, setStoredPattern] = useSetting('fileNamePattern');
  const [editedPattern, setEditedPattern] = useState(storedPattern);
  const { openSheet, visibility } = useSheet();
  const problem = validateFileNamePattern(editedPattern);

  function formatExample(pattern: string): string {
    return formatFileName(pattern, {
      title: t('settings.fileName.exampleTitle'),
      date: EXAMPLE_DATE,
    });
  }

  /** An invalid pattern is not stored, and is still in the field when the sheet opens again. */
  function closeSheet(): void {
    if (problem === null) setStoredPattern(editedPattern.trim());
    visibility.onClose();
  }

  return (
    <>
      <ListRow
        icon="text-outline"
        title={t('settings.fileName.title')}
        subtitle={formatExample(storedPattern)}
        onPress={openSheet}
      />
      <Sheet
        isVisible={visibility.isVisible}
        onClose={closeSheet}
        title={t('settings.fileName.title')}
        subtitle={t('settings.fileName.hint')}
        footer={
          <ButtonRow>
            <Button
              label={t('settings.fileName.reset')}
              tone="neutral"
              isDisabled={editedPattern === DEFAULT_SETTINGS.fileNamePattern}
              onPress={() => setEditedPattern(DEFAULT_SETTINGS.fileNamePattern)}
            />
            <Button label={t('common.done')} isDisabled={problem !== null} onPress={closeSheet} />
          </ButtonRow>
        }
      >
        <Card aria-live="polite">
          <ListRow
            icon="document-outline"
            title={problem === null ? `${formatExample(editedPattern)}.pdf` : '–'}
            subtitle={t('settings.fileName.example')}
          />
        </Card>
        <PatternField
          pattern={editedPattern}
          errorMessage={problem === null ? undefined : t(`settings.fileName.problems.${problem}`)}
          onChange={setEditedPattern}
        />
      </Sheet>
    </>
  );
}
