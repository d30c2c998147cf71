import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { RetryBanner } from '../../components/RetryBanner';
import type { Page } from '../../core/model/page';
import type { RedactionTarget } from '../../core/redaction/redactionGeometry';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useRuntime } from '../../hooks/useRuntime';
import { describeFailure } from '../../i18n/describeFailure';
import { loadVisibleLines } from '../../workflows/redaction/loadVisibleLines';

interface LineChooserProps {
  page: Page;
  onRedact(targets: RedactionTarget[]): void;
}

/** Redaction without a gesture: the page's visible lines as a list of checkboxes. */
export function LineChooser({ page, onRedact }: LineChooserProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const {
    value: lines,
    failure,
    reloadValue,
  } = useAsyncValue(useCallback(() => loadVisibleLines(runtime, page), [runtime, page]));

  function toggleLine(lineIndex: number): void {
    setSelectedIndexes((indexes) =>
      indexes.includes(lineIndex)
        ? indexes.filter((index) => index !== lineIndex)
        : [...indexes, lineIndex],
    );
  }

  if (failure) {
    return <RetryBanner message={describeFailure(t, failure)} onRetry={reloadValue} />;
  }
  if (!lines) return <LoadingState message={t('common.loading')} />;
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="text-outline"
        title={t('redact.lines.emptyTitle')}
        message={t('redact.lines.emptyMessage')}
      />
    );
  }
  const count = selectedIndexes.length;
  return (
    <>
      <ScrollView style={styles.list}>
        <ListGroup>
          {lines.map(({ text }, index) => (
            <ListRow
              key={index}
              role="checkbox"
              title={text}
              isChecked={selectedIndexes.includes(index)}
              onPress={() => toggleLine(index)}
            />
          ))}
        </ListGroup>
      </ScrollView>
      <Button
        label={count > 0 ? t('redact.lines.confirm', { count }) : t('redact.blackOut')}
        isDisabled={count === 0}
        onPress={() =>
          onRedact(selectedIndexes.map((index) => ({ pageId: page.id, rect: lines[index].rect })))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
