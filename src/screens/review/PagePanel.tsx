import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageStrip } from '../../components/pages/PageStrip';
import { ZoomableView } from '../../components/zoom/ZoomableView';
import type { Page } from '../../core/model/page';
import type { PageRegion } from '../../core/model/recognition';
import { useTheme } from '../../theme/ThemeContext';
import { OutlinedPage } from './OutlinedPage';

interface PagePanelProps {
  pages: Page[];
  pageIndex: number;
  region: PageRegion | null;
  onSelectPage(pageIndex: number): void;
}

/** The wide layout's view of the pages, with the selected value outlined. */
export function PagePanel({ pages, pageIndex, region, onSelectPage }: PagePanelProps): ReactNode {
  const { colors } = useTheme();
  const page = pages[pageIndex];
  return (
    <View style={[styles.panel, { backgroundColor: colors.canvas, borderColor: colors.border }]}>
      {pages.length > 1 && (
        <PageStrip
          direction="vertical"
          pages={pages}
          selectedIndex={pageIndex}
          onSelect={onSelectPage}
        />
      )}
      <ZoomableView key={page.id} naturalSize={page.output ?? page.source}>
        {(size) => (
          <OutlinedPage
            page={page}
            pageIndex={pageIndex}
            size={size}
            outline={region?.pageIndex === pageIndex ? region.bounds : null}
          />
        )}
      </ZoomableView>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, flexDirection: 'row', borderRightWidth: 1 } });
