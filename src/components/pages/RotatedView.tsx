import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Rotation, Size } from '../../core/model/geometry';

interface RotatedViewProps {
  /** The size on screen, after the rotation. */
  size: Size;
  rotation: Rotation;
  children(unrotatedSize: Size): ReactNode;
}

/** Unlike a bare transform, it takes up the space of its rotated content. */
export function RotatedView({ size, rotation, children }: RotatedViewProps): ReactNode {
  const unrotatedSize = rotation % 180 === 0 ? size : { width: size.height, height: size.width };
  return (
    <View style={size}>
      <View
        style={{
          ...unrotatedSize,
          position: 'absolute',
          left: (size.width - unrotatedSize.width) / 2,
          top: (size.height - unrotatedSize.height) / 2,
          transform: [{ rotate: `${rotation}deg` }],
        }}
      >
        {children(unrotatedSize)}
      </View>
    </View>
  );
}
