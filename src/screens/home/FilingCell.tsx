import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { FilingCard } from '../../components/documents/FilingCard';
import type { Filing } from '../../core/model/filing';
import type { Settings } from '../../core/model/settings';
import { spacing } from '../../theme/metrics';
import { cellStyles } from './homeGrid';

interface FilingCellProps {
  filing: Filing;
  layout: Settings['homeLayout'];
  onShowActions(filing: Filing): void;
}

export const FilingCell = memo(function FilingCell({
  filing,
  layout,
  onShowActions,
}: FilingCellProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[cellStyles.card, styles.cell, layout === 'grid' && styles.gridCell]}>
      <FilingCard
        filing={filing}
        title={filing.title}
        layout={layout}
        onShowActions={() => onShowActions(filing)}
      >
        {filing.missingFiles?.length ? (
          <Badge label={t('home.status.missing')} tone="warning" icon="alert-circle-outline" />
        ) : (
          <Badge label={t('home.status.filed')} tone="success" icon="checkmark" />
        )}
      </FilingCard>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  gridCell: { paddingBottom: spacing.md },
});
