import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { clampNumber } from '../../../core/model/geometry';
import type { Page } from '../../../core/model/page';
import type { PageRegion } from '../../../core/model/recognition';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { OutlinedPage } from '../OutlinedPage';

const EXCERPT_HEIGHT = 220;
/** The page's width in points at which body text is legible. */
const LEGIBLE_PAGE_WIDTH = 600;

/** The offset that centers `position` in the viewport without showing anything beyond the page. */
function computeCenteringOffset(
  position: number,
  pageLength: number,
  viewportLength: number,
): number {
  return clampNumber(viewportLength / 2 - position * pageLength, viewportLength - pageLength, 0);
}

/** The part of a page around `region`, enlarged and with the region outlined. */
export function PageExcerpt({
  page,
  region: { pageIndex, bounds },
}: {
  page: Page;
  region: PageRegion;
}): ReactNode {
  const { size: viewport, onLayout } = useLayoutSize();
  const naturalSize = page.output ?? page.source;
  const width = Math.max(
    viewport.width,
    Math.min(LEGIBLE_PAGE_WIDTH, (0.9 * viewport.width) / bounds.width),
  );
  const height = (width * naturalSize.height) / naturalSize.width;
  const left = computeCenteringOffset(bounds.x + bounds.width / 2, width, viewport.width);
  const top = computeCenteringOffset(bounds.y + bounds.height / 2, height, EXCERPT_HEIGHT);
  return (
    <Card onLayout={onLayout} style={styles.viewport}>
      <View style={[styles.page, { left, top }]}>
        <OutlinedPage page={page} pageIndex={pageIndex} size={{ width, height }} outline={bounds} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  viewport: { height: EXCERPT_HEIGHT },
  page: { position: 'absolute' },
});
