import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { BUTTON_HEIGHT, spacing } from '../../theme/metrics';
import { ControlLayout } from '../ControlLayout';

export interface CameraControls {
  /** Shown above the shutter, at full width. */
  modeControl?: ReactNode;
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

interface CameraLayoutProps extends CameraControls {
  shutter: ReactNode;
  /** While a photo is being stored, the controls take no taps. */
  isBusy: boolean;
  children: ReactNode;
}

export function CameraLayout({
  modeControl,
  leadingControl,
  trailingControl,
  shutter,
  isBusy,
  children,
}: CameraLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <ControlLayout
      hasSidebar={isLandscape}
      controls={
        <View style={[styles.controls, isBusy && styles.busy]}>
          {modeControl}
          <View style={styles.shutterRow}>
            <View style={styles.leading}>{leadingControl}</View>
            {shutter}
            <View style={styles.trailing}>{trailingControl}</View>
          </View>
        </View>
      }
    >
      {children}
    </ControlLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  busy: { pointerEvents: 'none' },
  // As high as two buttons, so `modeControl` stays put when Capture switches to this layout.
  shutterRow: {
    minHeight: 2 * BUTTON_HEIGHT + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
