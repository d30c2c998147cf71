import type { ReactNode } from 'react';
import { fitSize, type Size } from '../core/model/geometry';
import type { Page } from '../core/model/page';
import { findOutputPath } from '../workflows/storage/storagePaths';
import { Icon } from './Icon';
import { PageImage } from './PageImage';

interface PageThumbnailProps {
  page: Page;
  /** The thumbnail keeps the page's proportions within these bounds. */
  bounds: Size;
}

export function PageThumbnail({ page, bounds }: PageThumbnailProps): ReactNode {
  const path = findOutputPath(page, 'thumbnail');
  return (
    <PageImage path={path} size={fitSize(page.output ?? page.source, bounds)}>
      {path === null && <Icon name="document-text-outline" color="textDisabled" />}
    </PageImage>
  );
}
