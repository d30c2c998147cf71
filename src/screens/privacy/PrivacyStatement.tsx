import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { settings } from '../../i18n/en/settings';
import { spacing } from '../../theme/metrics';

interface PrivacyStatementProps {
  name: keyof typeof settings.privacy.statements;
  icon: IconName;
}

/** Unlike a ListRow, it keeps its icon beside the first line of a long text. */
export function PrivacyStatement({ name, icon }: PrivacyStatementProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{t(`settings.privacy.statements.${name}.title`)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`settings.privacy.statements.${name}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
