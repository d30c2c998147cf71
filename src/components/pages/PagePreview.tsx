import type { ReactNode } from 'react';
import { fitSize, type Size } from '../../core/model/geometry';
import type { Page } from '../../core/model/page';
import {
  type PageDisplayOptions,
  resolvePageDisplay,
} from '../../workflows/drafts/resolvePageDisplay';
import { Icon } from '../Icon';
import { PageImage } from '../PageImage';
import { RotatedView } from './RotatedView';

/** In a list, this many leading pages show their source while pending. Decoding 200 would stall. */
export const SOURCE_PREVIEW_COUNT = 6;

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
  const fittedSize = fitSize(size, bounds);
  if (path === null) {
    return (
      <PageImage path={null} size={fittedSize}>
        <Icon name="document-text-outline" color="textDisabled" />
      </PageImage>
    );
  }
  // An image view keeps its pixels while the next file loads, so a new rotation needs a new view.
  return (
    <RotatedView key={page.output?.rotation} size={fittedSize} rotation={rotation}>
      {(imageSize) => (
        <PageImage path={path} size={imageSize} accessibilityLabel={accessibilityLabel} />
      )}
    </RotatedView>
  );
}
