import {
  Canvas,
  Circle,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  type SkImage,
  type SkPicture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { getImageSize } from '../../../core/imaging/skia/imageSize';
import type { Point } from '../../../core/model/geometry';
import { useTheme } from '../../../theme/ThemeContext';

/** Without mipmaps, fine detail aliases when the whole photo is shown. */
const PHOTO_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface MarkupSceneProps {
  photo: SkImage;
  /** Maps photo pixels, the unit of the values below, to the view. */
  photoTransform: DerivedValue<Transforms3d>;
  strokePicture: DerivedValue<SkPicture>;
  eraserCenter: DerivedValue<Point>;
  eraserRadius: DerivedValue<number>;
}

/** React renders this once. Every change reaches Skia through shared values on the UI thread. */
export const MarkupScene = memo(function MarkupScene({
  photo,
  photoTransform,
  strokePicture,
  eraserCenter,
  eraserRadius,
}: MarkupSceneProps): ReactNode {
  const { colors } = useTheme();
  const photoRect = { x: 0, y: 0, ...getImageSize(photo) };
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={photoTransform}>
        <Group clip={photoRect}>
          <Image image={photo} rect={photoRect} fit="fill" sampling={PHOTO_SAMPLING} />
          <Picture picture={strokePicture} />
        </Group>
        <Circle c={eraserCenter} r={eraserRadius} color={colors.textSecondary} opacity={0.6} />
      </Group>
    </Canvas>
  );
});
