import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { IconButton } from '../../components/IconButton';
import { PageCanvas } from '../../components/pages/PageCanvas';
import { PageStrip } from '../../components/pages/PageStrip';
import { PageTools } from '../../components/pages/PageTools';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { contentColumn, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { PageTextView } from './PageTextView';
import { usePageText } from './usePageText';

const TEXT_PANEL_WIDTH = 360;
const CONTENT_KINDS = ['page', 'text'] as const;
type ContentKind = (typeof CONTENT_KINDS)[number];

/** A phone shows the page or its text, and the wide layout shows both. */
export function PageViewer({ selection }: { selection: PageSelection }): ReactNode {
  const { draft, page, pageIndex, selectPage } = selection;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWideLayout = useIsWideLayout();
  const copyText = useCopyText();
  const textState = usePageText(selection);
  const [contentKind, setContentKind] = useState<ContentKind>('page');
  const pageNumber = pageIndex + 1;
  const text = textState.status === 'ready' ? textState.text : '';

  const header = (
    <ScreenHeader
      title={t('common.pagePosition', { pageNumber, pageCount: draft.pages.length })}
      subtitle={t(`common.modes.${page.mode}`)}
      leadingAction="close"
      hasDivider={isWideLayout}
      trailing={
        <IconButton
          icon="copy-outline"
          accessibilityLabel={t('common.copyText')}
          isDisabled={text === ''}
          onPress={() => copyText(text)}
        />
      }
    />
  );
  const strip = draft.pages.length > 1 && (
    <PageStrip
      pages={draft.pages}
      selectedIndex={pageIndex}
      direction={isWideLayout ? 'vertical' : 'horizontal'}
      onSelect={(index) => selectPage(draft.pages[index].id)}
    />
  );
  const canvas = <PageCanvas selection={selection} />;
  const textView = <PageTextView state={textState} pageNumber={pageNumber} />;
  const toolBar = (
    <BottomBar>
      <PageTools selection={selection} />
    </BottomBar>
  );

  if (isWideLayout) {
    return (
      <Screen header={header} sidePanelWidth={TEXT_PANEL_WIDTH}>
        <View style={styles.row}>
          {strip}
          {canvas}
          <View style={styles.sidePanel}>
            {textView}
            {toolBar}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {strip}
          {toolBar}
        </>
      }
    >
      <View style={styles.contentSwitch}>
        <SegmentedControl<ContentKind>
          accessibilityLabel={t('pages.viewer.contentLabel')}
          options={CONTENT_KINDS.map((value) => ({ value, label: t(`pages.viewer.${value}`) }))}
          value={contentKind}
          onChange={setContentKind}
        />
      </View>
      <View style={[styles.fill, { backgroundColor: colors.canvas }]}>
        {contentKind === 'page' ? canvas : textView}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: TEXT_PANEL_WIDTH },
  contentSwitch: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
