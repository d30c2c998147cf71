import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { ChoiceSheet } from '../../components/sheet/ChoiceSheet';
import { useSheet } from '../../components/sheet/useSheet';
import { TextButton } from '../../components/TextButton';
import { FILING_SORT_ORDERS } from '../../core/model/settings';
import { useSetting } from '../../hooks/useSetting';
import { cellStyles } from './homeGrid';

export function RecentSectionTitle(): ReactNode {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useSetting('filingSortOrder');
  const sortSheet = useSheet();
  const orderLabel = t(`home.sortOrders.${sortOrder}`);
  return (
    <View style={cellStyles.fullWidth}>
      <SectionTitle
        title={sortOrder === 'savedAt' ? t('home.recent') : t('home.status.filed')}
        trailing={
          <TextButton
            label={orderLabel}
            accessibilityLabel={`${t('home.sortBy')}: ${orderLabel}`}
            trailingIcon="chevron-down"
            onPress={sortSheet.openSheet}
          />
        }
      />
      <ChoiceSheet
        {...sortSheet.visibility}
        title={t('home.sortBy')}
        options={FILING_SORT_ORDERS.map((value) => ({
          value,
          title: t(`home.sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
    </View>
  );
}
