import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import type { Filing } from '../../core/model/filing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { formatPropertyValue } from '../../i18n/formatPropertyValue';
import { spacing } from '../../theme/metrics';

/** The properties that were saved with a value. */
export function FilingProperties({ filing: { properties, total } }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const { formatters } = useRuntime();
  const isLargeText = useIsLargeText();
  const rows = properties
    .map((property) => ({
      key: property.key,
      text:
        property.value === total?.amount
          ? formatters.formatAmount(total.amount, total.currency)
          : formatPropertyValue(t, formatters, property),
    }))
    .filter(({ text }) => text !== '');
  if (rows.length === 0) return null;
  return (
    <ListGroup label={t('filing.properties')}>
      {rows.map(({ key, text }) => (
        <View key={key} accessible style={[styles.property, !isLargeText && styles.row]}>
          <AppText color="textSecondary" style={!isLargeText && styles.key}>
            {key}
          </AppText>
          <AppText selectable variant="bodyMedium" style={!isLargeText && styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  property: { padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  key: { width: '28%' },
  value: { flex: 1 },
});
