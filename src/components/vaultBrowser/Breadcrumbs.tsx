import { Fragment, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getParentPath, joinPath, splitPath } from '../../core/vault/vaultPath';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';

interface BreadcrumbsProps {
  rootName: string;
  path: string;
  onOpen(path: string): void;
}

export function Breadcrumbs({ rootName, path, onOpen }: BreadcrumbsProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const showLastSegment = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  const segments = splitPath(path);
  const names = [rootName, ...segments];
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-up"
        accessibilityLabel={t('destinations.browser.parentDirectory')}
        isDisabled={segments.length === 0}
        onPress={() => onOpen(getParentPath(path))}
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={showLastSegment}
        onContentSizeChange={showLastSegment}
        contentContainerStyle={styles.segments}
      >
        {names.slice(0, -1).map((name, depth) => (
          <Fragment key={depth}>
            <TextButton
              label={name}
              onPress={() => onOpen(joinPath(...segments.slice(0, depth)))}
            />
            <Icon name="chevron-forward" size={14} color="textSecondary" />
          </Fragment>
        ))}
        <AppText aria-live="polite" variant="bodyStrong">
          {names[segments.length]}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  segments: { alignItems: 'center', gap: spacing.xs },
});
