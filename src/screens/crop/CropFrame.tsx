import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { computePageSize, createPageTransform } from '../../core/imaging/pageTransform';
import { fitSize, type Point, type Quad, type Size } from '../../core/model/geometry';
import { IDENTITY_GEOMETRY, resolvePageGeometry, type Page } from '../../core/model/page';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { CornerHandle } from './CornerHandle';
import { CropOutline } from './CropOutline';
import { clampToImage, formatQuadPath } from './cropQuad';
import { Magnifier } from './Magnifier';
import { SourceImage } from './SourceImage';

/** Keeps the handles clear of the screen's edges, where a drag is Android's back gesture. */
const IMAGE_MARGIN = spacing.xxl;
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface CropFrameProps {
  page: Page;
  canvasSize: Size;
  /** In source image coordinates, like the argument of `onChange`. */
  corners: Quad;
  onChange(corners: Quad): void;
}

/** The source image with the crop's outline, its four handles and the magnifier. */
export function CropFrame({ page, canvasSize, corners, onChange }: CropFrameProps): ReactNode {
  const { t } = useTranslation();
  const { rotation } = resolvePageGeometry(page);
  const imageSize = fitSize(computePageSize(page.source, { ...IDENTITY_GEOMETRY, rotation }), {
    width: canvasSize.width - 2 * IMAGE_MARGIN,
    height: canvasSize.height - 2 * IMAGE_MARGIN,
  });
  const { mapSourceToPage, mapPageToSource } = useMemo(
    () => createPageTransform(page.source, { ...IDENTITY_GEOMETRY, rotation }),
    [page.source, rotation],
  );
  // A detected corner lies outside the image when the photo cuts it off.
  const shownCorners = useMemo(
    () => corners.map(mapSourceToPage).map(clampToImage) as Quad,
    [corners, mapSourceToPage],
  );

  const quad = useSharedValue(shownCorners);
  const drag = { quad, cornerIndex: useSharedValue(0), isActive: useSharedValue(false) };
  const path = useDerivedValue(() => formatQuadPath(quad.get(), imageSize));
  useEffect(() => quad.set(shownCorners), [quad, shownCorners]);

  function describeCorner({ x, y }: Point, index: number): string {
    return t('pages.crop.cornerPosition', {
      corner: t(`pages.crop.corners.${CORNER_NAMES[(index + rotation / 90) % 4]}`),
      x: Math.round(x * 100),
      y: Math.round(y * 100),
    });
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.canvas]}>
      <View style={styles.touchArea}>
        <View>
          <SourceImage page={page} size={imageSize} />
          <CropOutline size={imageSize} path={path} />
        </View>
        {shownCorners.map((corner, index) => (
          <CornerHandle
            key={index}
            drag={drag}
            index={index}
            imageSize={imageSize}
            accessibilityLabel={describeCorner(corner, index)}
            onChange={(movedQuad) => onChange(movedQuad.map(mapPageToSource) as Quad)}
          />
        ))}
      </View>
      <Magnifier page={page} drag={drag} imageSize={imageSize} canvasWidth={canvasSize.width} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: 'center', justifyContent: 'center' },
  // The part of a handle outside its parent would take no touches on Android.
  touchArea: { padding: MIN_TOUCH_SIZE / 2 },
});
