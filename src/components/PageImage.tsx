import { Image } from 'expo-image';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../core/model/geometry';
import { useServices } from '../services/ServicesContext';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { IsZoomableContext } from './zoom/ZoomableView';

interface PageImageProps {
  /** A file in private storage. Null shows an empty sheet. */
  path: string | null;
  size: Size;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image, centered unless positioned absolutely. */
  children?: ReactNode;
}

/** An image as a sheet of paper: white, whole and with a hairline border, in both themes. */
export function PageImage({
  path,
  size,
  accessibilityLabel = '',
  style,
  children,
}: PageImageProps): ReactNode {
  const { colors } = useTheme();
  const { fileStorage } = useServices();
  const isZoomable = use(IsZoomableContext);
  return (
    <View
      style={[
        styles.paper,
        { width: size.width, height: size.height, backgroundColor: colors.paper },
        style,
      ]}
    >
      {path !== null && (
        <Image
          source={{ uri: fileStorage.getUri(path) }}
          // A disk cache would keep a page's unredacted preview.
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={!isZoomable}
          enforceEarlyResizing={!isZoomable}
          draggable={false}
          accessible={accessibilityLabel !== ''}
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.border, { borderColor: colors.paperBorder }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.page,
    overflow: 'hidden',
  },
  border: { borderWidth: 1, borderRadius: radius.page, pointerEvents: 'none' },
});
