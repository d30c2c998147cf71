import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RotatedView } from '../../components/pages/RotatedView';
import type { Size } from '../../core/model/geometry';
import { resolvePageGeometry, type Page } from '../../core/model/page';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeContext';
import { formatQuadPath } from './cropQuad';

/** The uncropped image in the page's rotation, with the page's redactions drawn over it. */
export function SourceImage({ page, size }: { page: Page; size: Size }): ReactNode {
  const { colors } = useTheme();
  const { fileStorage } = useServices();
  const redactedQuads = page.redactions.flatMap(({ sourceCorners, qrCodeCorners }) => [
    sourceCorners,
    ...qrCodeCorners,
  ]);
  return (
    <RotatedView size={size} rotation={resolvePageGeometry(page).rotation}>
      {(sourceSize) => (
        <>
          <Image
            source={{ uri: fileStorage.getUri(page.source.path) }}
            // A disk cache would keep the unredacted image.
            cachePolicy="memory"
            contentFit="contain"
            enforceEarlyResizing
            draggable={false}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          {redactedQuads.length > 0 && (
            <Svg {...sourceSize} style={StyleSheet.absoluteFill}>
              {redactedQuads.map((quad, index) => (
                <Path key={index} d={formatQuadPath(quad, sourceSize)} fill={colors.redaction} />
              ))}
            </Svg>
          )}
        </>
      )}
    </RotatedView>
  );
}
