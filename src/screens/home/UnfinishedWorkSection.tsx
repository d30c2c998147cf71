import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { SectionTitle } from '../../components/SectionTitle';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useSheet } from '../../components/sheet/useSheet';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import type { Tone } from '../../theme/colors';
import { cellStyles } from './homeGrid';
import type { UnfinishedWork } from './useUnfinishedWork';

const STATUS_TONES: Record<UnfinishedWork['status'], Tone> = {
  reading: 'neutral',
  ready: 'accent',
  saving: 'neutral',
  failed: 'error',
  pageFailed: 'warning',
  unfinished: 'accent',
};

interface UnfinishedWorkSectionProps {
  items: UnfinishedWork[];
  columnCount: number;
}

export function UnfinishedWorkSection({
  items,
  columnCount,
}: UnfinishedWorkSectionProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const {
    subject,
    openSheet: openActions,
    visibility: actionsVisibility,
  } = useSheet<UnfinishedWork>();
  const discardSheet = useSheet();
  const formatDay = (timestamp: string): string =>
    isToday(timestamp) ? t('home.today') : runtime.formatters.formatDate(timestamp);
  return (
    <>
      {items.length > 0 && (
        <View style={cellStyles.fullWidth}>
          <SectionTitle title={t('home.inProgress')} />
        </View>
      )}
      <View style={styles.cards}>
        {items.map((item) => (
          <View key={item.id} style={[cellStyles.card, { width: `${100 / columnCount}%` }]}>
            <DocumentCard
              layout="list"
              title={item.title}
              details={`${formatDay(item.createdAt)} · ${item.details}`}
              thumbnailPath={item.thumbnailPath}
              placeholderIcon="document-text-outline"
              onPress={() => router.navigate(item.href)}
              onShowActions={() => openActions(item)}
            >
              <Badge label={t(`home.status.${item.status}`)} tone={STATUS_TONES[item.status]} />
            </DocumentCard>
          </View>
        ))}
      </View>
      {subject && (
        <>
          <ActionSheet
            {...actionsVisibility}
            title={subject.title}
            subtitle={subject.failureMessage ?? undefined}
            actions={[
              {
                title: subject.failureMessage ? t('common.retry') : t('home.resume'),
                icon: subject.failureMessage ? 'refresh' : 'arrow-forward',
                onPress: () => router.navigate(subject.href),
              },
              {
                title: t('common.discard'),
                icon: 'trash-outline',
                tone: 'error',
                isDisabled: subject.status === 'saving',
                onPress: discardSheet.openSheet,
              },
            ]}
          />
          <ConfirmSheet
            {...discardSheet.visibility}
            title={t('home.discard.title', { title: subject.title })}
            message={t('home.discard.message')}
            confirmLabel={t('common.discard')}
            onConfirm={() => void subject.discardWork(runtime, subject.id).catch(showError)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: 'row', flexWrap: 'wrap' } });
