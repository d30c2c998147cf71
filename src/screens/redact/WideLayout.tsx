import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PageStrip } from '../../components/pages/PageStrip';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { navigateBack } from '../../navigation/routes';
import { SIDE_PANEL_WIDTH, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { RedactionList } from './RedactionList';
import type { RedactLayoutProps } from './redactLayoutProps';
import { SuggestionGroups } from './SuggestionGroups';

export function WideLayout({
  header,
  canvas,
  selection: { draft, pageIndex },
  box,
  redactions,
  suggestions,
  canChooseLines,
  onSelectPage,
  onChooseLines,
  onRedact,
  onUndo,
}: RedactLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tools = (
    <View style={styles.tools}>
      <SuggestionGroups suggestions={suggestions} pages={draft.pages} onRedact={onRedact} />
      <Card>
        <ListRow
          icon="list-outline"
          title={t('redact.lines.title')}
          subtitle={t('redact.lines.subtitle')}
          isDisabled={!canChooseLines}
          onPress={onChooseLines}
        />
      </Card>
    </View>
  );
  return (
    <Screen header={header}>
      <View style={styles.row}>
        {draft.pages.length > 1 && (
          <PageStrip
            pages={draft.pages}
            selectedIndex={pageIndex}
            direction="vertical"
            onSelect={onSelectPage}
          />
        )}
        <View style={[styles.canvas, { backgroundColor: colors.canvas }]}>{canvas}</View>
        <View style={styles.sidePanel}>
          <RedactionList
            redactions={redactions}
            box={box}
            onUndo={onUndo}
            header={<SectionTitle title={t('redact.list.heading')} />}
            footer={tools}
            style={styles.list}
          />
          <BottomBar>
            <Button label={t('common.done')} onPress={navigateBack} />
          </BottomBar>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1 },
  sidePanel: { width: '36%', minWidth: 320, maxWidth: SIDE_PANEL_WIDTH },
  list: { flex: 1, paddingHorizontal: spacing.lg },
  tools: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
