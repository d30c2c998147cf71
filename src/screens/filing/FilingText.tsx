import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LongText } from '../../components/LongText';
import { TextButton } from '../../components/TextButton';
import type { Filing } from '../../core/model/filing';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useCopyText } from '../../hooks/useCopyText';
import { describeFailure } from '../../i18n/describeFailure';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { buildFilingTextPath } from '../../workflows/storage/storagePaths';

const INITIAL_LINE_COUNT = 8;
/** Laying out the text of 200 pages at once would block the screen. */
const ADDED_LINE_COUNT = 200;

export function FilingText({ filing: { id, kind } }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const copyText = useCopyText();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const { value, failure, isLoading } = useAsyncValue(
    useCallback(() => fileStorage.readText(buildFilingTextPath(id)), [fileStorage, id]),
  );
  if (isLoading) return null;

  const text = value?.trim() ?? '';
  const lines = text.split('\n');
  if (text === '') {
    return (
      <ListGroup label={t('common.noteTextHeading')}>
        <AppText color="textSecondary" style={styles.text}>
          {failure ? describeFailure(t, failure) : t('common.noText')}
        </AppText>
      </ListGroup>
    );
  }
  return (
    <ListGroup label={t('common.noteTextHeading')}>
      <LongText variant={kind === 'diagram' ? 'code' : 'body'} lines={lines.slice(0, lineCount)} />
      {lines.length > lineCount && (
        <TextButton
          label={t('filing.showMore')}
          trailingIcon="chevron-down"
          onPress={() => setLineCount(lineCount + ADDED_LINE_COUNT)}
        />
      )}
      <ListRow
        title={t('common.copyText')}
        icon="copy-outline"
        trailing={null}
        onPress={() => copyText(text)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ text: { padding: spacing.md } });
