import { computePageSize } from '../../core/imaging/pageTransform';
import { addRotations, invertRotation, type Rotation, type Size } from '../../core/model/geometry';
import { IDENTITY_GEOMETRY, resolvePageGeometry, type Page } from '../../core/model/page';
import { findOutputPath } from '../storage/storagePaths';

export interface PageDisplayOptions {
  kind: 'thumbnail' | 'preview';
  /** Lets the source image stand in for a missing output. It is too large to decode for a list. */
  canShowSource?: boolean;
}

interface PageDisplay {
  /** Null when no stored image may be shown. */
  path: string | null;
  /** The turn that brings the image into the page's current rotation. */
  rotation: Rotation;
  /** The image's size after that turn. */
  size: Size;
}

function buildDisplay(
  path: string | null,
  { width, height }: Size,
  rotation: Rotation,
): PageDisplay {
  const size = computePageSize({ width, height }, { ...IDENTITY_GEOMETRY, rotation });
  return { path, rotation, size };
}

/** The image that stands for `page` until the queue has rendered its latest edits, and after. */
export function resolvePageDisplay(
  page: Page,
  { kind, canShowSource = false }: PageDisplayOptions,
): PageDisplay {
  const { source, output, redactions } = page;
  const { rotation } = resolvePageGeometry(page);
  if (!output) {
    const path = canShowSource && redactions.length === 0 ? source.path : null;
    return buildDisplay(path, source, rotation);
  }
  // An output's key lists the redactions that were painted into it.
  const hasEveryRedaction = redactions.every(({ id }) => output.key.includes(id));
  const path = hasEveryRedaction ? findOutputPath(page, kind) : null;
  return buildDisplay(path, output, addRotations(rotation, invertRotation(output.rotation)));
}
