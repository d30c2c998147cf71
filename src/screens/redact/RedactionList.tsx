import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import type { RedactionSummary } from '../../core/redaction/listRedactions';
import { spacing } from '../../theme/metrics';
import type { UnconfirmedBox } from './useUnconfirmedBox';

interface RedactionCardProps {
  redaction: RedactionSummary;
  onUndo(redaction: RedactionSummary): void;
}

function RedactionCard({ redaction, onUndo }: RedactionCardProps): ReactNode {
  const { t } = useTranslation();
  const { redactionNumber, pageIndex, wordCount, qrCodeCount } = redaction;
  const details = [
    t('common.pageNumber', { pageNumber: pageIndex + 1 }),
    qrCodeCount > 0 && t('redact.list.qrCodeCount', { count: qrCodeCount }),
    wordCount > 0 && t('redact.list.wordCount', { count: wordCount }),
    wordCount + qrCodeCount === 0 && t('redact.list.noWords'),
  ];
  return (
    <Card>
      <ListRow
        icon="eye-off-outline"
        title={t('redact.list.title', { redactionNumber })}
        subtitle={details.filter(Boolean).join(' · ')}
        accessory={
          <TextButton
            label={t('common.undo')}
            accessibilityLabel={t('redact.list.undo', { redactionNumber })}
            onPress={() => onUndo(redaction)}
          />
        }
      />
    </Card>
  );
}

function UnconfirmedBoxCard({ onRemove }: { onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="eye-outline"
        tone="warning"
        title={t('redact.unconfirmed.title')}
        subtitle={t('redact.unconfirmed.subtitle')}
        accessory={<TextButton label={t('redact.unconfirmed.remove')} onPress={onRemove} />}
      />
    </Card>
  );
}

function EmptyCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="scan-outline"
        title={t('redact.list.emptyTitle')}
        subtitle={t('redact.list.emptyMessage')}
      />
    </Card>
  );
}

interface RedactionListProps extends Pick<RedactionCardProps, 'onUndo'> {
  redactions: RedactionSummary[];
  box: UnconfirmedBox;
  /** Both scroll with the list. */
  header?: ReactElement;
  footer?: ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function RedactionList({
  redactions,
  box,
  onUndo,
  header,
  footer,
  style,
}: RedactionListProps): ReactNode {
  const listHeader = (header ?? box.rect) && (
    <>
      {header}
      {box.rect && <UnconfirmedBoxCard onRemove={box.removeBox} />}
    </>
  );
  return (
    <FlatList
      data={redactions}
      renderItem={({ item }) => <RedactionCard redaction={item} onUndo={onUndo} />}
      ListHeaderComponent={listHeader ?? undefined}
      ListEmptyComponent={box.rect ? undefined : EmptyCard}
      ListFooterComponent={footer}
      alwaysBounceVertical={false}
      style={style}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
