import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSideInsets } from '../hooks/useSideInsets';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { ToastView } from './toast/ToastView';

interface ScreenProps {
  children: ReactNode;
  /** It pads itself for the status bar, as ScreenHeader and LargeTitle do. */
  header?: ReactNode;
  /** It pads itself for the home bar, as BottomBar does. */
  footer?: ReactNode;
  contentColor?: ColorName;
  hasDarkHeader?: boolean;
  /** The width of a panel at the content's right, which toasts stay clear of. */
  sidePanelWidth?: number;
}

/** The frame of every screen. Toasts appear at the bottom of its content, clear of `footer`. */
export function Screen({
  children,
  header,
  footer,
  contentColor = 'background',
  hasDarkHeader = false,
  sidePanelWidth = 0,
}: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const sideInsets = useSideInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={isDark || hasDarkHeader ? 'light' : 'dark'} />}
      {header}
      <View style={[styles.fill, sideInsets, { backgroundColor: colors[contentColor] }]}>
        {children}
        {isFocused && <ToastView rightInset={sidePanelWidth} />}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
