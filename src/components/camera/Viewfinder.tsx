import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSize } from '../../core/model/geometry';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';

// The live view is cropped to its frame, so only the sensor's proportions show the whole photo.
const PORTRAIT_RATIO = { width: 3, height: 4 };
const LANDSCAPE_RATIO = { width: 4, height: 3 };

interface ViewfinderProps {
  hint?: string;
  /** The live view. */
  children: ReactNode;
}

export function Viewfinder({ hint, children }: ViewfinderProps): ReactNode {
  const { colors } = useTheme();
  const isLandscape = useIsLandscape();
  const { size, onLayout } = useLayoutSize();
  const frameSize = fitSize(isLandscape ? LANDSCAPE_RATIO : PORTRAIT_RATIO, size);
  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={[styles.frame, frameSize, { backgroundColor: colors.canvas }]}>
        {children}
        {hint !== undefined && (
          <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
            <AppText variant="caption" isCentered>
              {hint}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: radius.panel, overflow: 'hidden' },
  hint: {
    alignSelf: 'center',
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
