import { Fragment, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { joinPath, splitPath } from '../../core/vault/vaultPath';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';

interface BreadcrumbsProps {
  rootName: string;
  path: string;
  onOpen(path: string): void;
}

export function Breadcrumbs({ rootName, path, onOpen }: BreadcrumbsProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const segments = splitPath(path);
  const names = [rootName, ...segments];
  const showLastSegment = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={showLastSegment}
      onContentSizeChange={showLastSegment}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {names.slice(0, -1).map((name, depth) => (
        <Fragment key={depth}>
          <TextButton label={name} onPress={() => onOpen(joinPath(...segments.slice(0, depth)))} />
          <Icon name="chevron-forward" size={14} color="textSecondary" />
        </Fragment>
      ))}
      <AppText aria-live="polite" variant="bodyStrong">
        {names[segments.length]}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, so the sheet's own gaps are reduced.
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.sm },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
