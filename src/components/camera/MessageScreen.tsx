import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollColumn } from '../ScrollColumn';
import { ControlLayout } from './ControlLayout';

/** A phone in landscape is lower than this, and has no room for controls below the content. */
const MIN_STACKED_LAYOUT_HEIGHT = 500;

interface MessageScreenProps {
  title: string;
  subtitle?: string;
  /** The default navigates back. */
  onClose?(): void;
  trailing?: ReactNode;
  controls?: ReactNode;
  children?: ReactNode;
}

/** The plain camera's frame, with scrolling content in place of the live view. */
export function MessageScreen({
  onClose,
  controls,
  children,
  ...headerProps
}: MessageScreenProps): ReactNode {
  const { height } = useWindowDimensions();
  const hasSidebar = useIsWideLayout() && height < MIN_STACKED_LAYOUT_HEIGHT;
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
