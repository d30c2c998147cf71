import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollColumn } from '../ScrollColumn';
import { ControlLayout } from './ControlLayout';

interface MessageScreenProps {
  title: string;
  subtitle?: string;
  /** The default navigates back. */
  onClose?(): void;
  trailing?: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** The plain camera's frame, with scrolling content in place of the live view. */
export function MessageScreen({
  onClose,
  controls,
  children,
  ...headerProps
}: MessageScreenProps): ReactNode {
  return (
    <Screen
      header={<ScreenHeader {...headerProps} leadingAction="close" onLeadingPress={onClose} />}
    >
      <ControlLayout controls={controls}>
        <ScrollColumn contentStyle={styles.content}>{children}</ScrollColumn>
      </ControlLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});
