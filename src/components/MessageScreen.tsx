import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { ControlLayout } from './ControlLayout';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollColumn } from './ScrollColumn';

interface MessageScreenProps {
  title: string;
  subtitle?: string;
  /** The default navigates back. */
  onClose?(): void;
  trailing?: ReactNode;
  controls?: ReactNode;
  children?: ReactNode;
}

/** A closable screen with scrolling content, and `controls` below it or, in landscape, beside it. */
export function MessageScreen({
  onClose,
  controls,
  children,
  ...headerProps
}: MessageScreenProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const hasSidebar = useIsWideLayout() && isShortWindow;
  return (
    <Screen
      header={<ScreenHeader {...headerProps} leadingAction="close" onLeadingPress={onClose} />}
    >
      <ControlLayout controls={controls} hasSidebar={hasSidebar}>
        <ScrollColumn contentStyle={styles.content}>{children}</ScrollColumn>
      </ControlLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});
