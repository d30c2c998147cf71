import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { WindowModal } from '../WindowModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetVisibility {
  isVisible: boolean;
  onClose(): void;
}

interface SheetProps extends SheetVisibility, SheetPanelProps {
  /** Called once the sheet is gone. iOS presents no other sheet or picker before that. */
  onDismissed?(): void;
}

/** A modal bottom sheet. Its children are mounted anew each time that it opens. */
export function Sheet({ isVisible, onDismissed, ...panelProps }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  // Modal has no onDismiss event on Android.
  const wasVisibleRef = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !isVisible) notifyDismissed();
    wasVisibleRef.current = isVisible;
  }, [isVisible]);

  return (
    <WindowModal
      aria-label={panelProps.title}
      visible={isVisible}
      transparent
      animationType="fade"
      onRequestClose={panelProps.onClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => panelProps.onClose()}
            style={[styles.backdrop, { minHeight: top + spacing.xl }]}
          />
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
