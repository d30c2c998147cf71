import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme/metrics';
import type { ExportControls } from '../useExport';

export function ExportButtons({ runningExport, startExport }: ExportControls): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('common.share')}
        icon="share-outline"
        tone="quiet"
        isBusy={runningExport === 'share'}
        onPress={() => startExport('share')}
        style={styles.button}
      />
      <Button
        label={t('markup.keep')}
        isBusy={runningExport === 'keep'}
        onPress={() => startExport('keep')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
