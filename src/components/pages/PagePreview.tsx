import type { ReactNode } from 'react';
import { fitSize, type Size } from '../../core/model/geometry';
import type { Page } from '../../core/model/page';
import {
  resolvePageDisplay,
  type PageDisplayOptions,
} from '../../workflows/drafts/resolvePageDisplay';
import { Icon } from '../Icon';
import { PageImage } from '../PageImage';
import { RotatedView } from './RotatedView';

interface PagePreviewProps extends PageDisplayOptions {
  page: Page;
  /** The image keeps the page's proportions within these bounds. */
  bounds: Size;
  accessibilityLabel?: string;
}

/** A Draft's page in its current rotation. It never shows content that has been redacted. */
export function PagePreview({
  page,
  bounds,
  accessibilityLabel,
  ...displayOptions
}: PagePreviewProps): ReactNode {
  const { path, size, rotation } = resolvePageDisplay(page, displayOptions);
  return (
    // An image view keeps its pixels while the next file loads. The key drops those of another rotation.
    <RotatedView key={page.output?.rotation} size={fitSize(size, bounds)} rotation={rotation}>
      {(imageSize) => (
        <PageImage path={path} size={imageSize} accessibilityLabel={accessibilityLabel}>
          {path === null && <Icon name="document-text-outline" color="textDisabled" />}
        </PageImage>
      )}
    </RotatedView>
  );
}
