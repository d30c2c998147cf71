import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Page } from '../../core/model/page';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { PagePreview, SOURCE_PREVIEW_COUNT } from './PagePreview';

const LAYOUTS = {
  horizontal: { thumbnail: { width: 44, height: 58 }, cell: { width: 60 }, cellLength: 60 },
  vertical: { thumbnail: { width: 66, height: 92 }, cell: { height: 132 }, cellLength: 132 },
};

interface PageStripProps {
  pages: Page[];
  selectedIndex: number;
  onSelect(pageIndex: number): void;
  direction?: keyof typeof LAYOUTS;
}

/** Numbered thumbnails for moving between the pages of a Draft. */
export function PageStrip({
  pages,
  selectedIndex,
  onSelect,
  direction = 'horizontal',
}: PageStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<Page>>(null);
  const { thumbnail, cell, cellLength } = LAYOUTS[direction];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * cellLength });
  }, [selectedIndex, cellLength]);

  return (
    <FlatList
      ref={listRef}
      horizontal={direction === 'horizontal'}
      data={pages}
      extraData={selectedIndex}
      getItemLayout={(_, index) => ({ length: cellLength, offset: index * cellLength, index })}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: page, index }) => (
        <Touchable
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={t('common.pageNumber', { pageNumber: index + 1 })}
          onPress={() => onSelect(index)}
          style={[styles.cell, cell]}
        >
          <View style={[styles.ring, index === selectedIndex && { borderColor: colors.accent }]}>
            <PagePreview
              kind="thumbnail"
              page={page}
              bounds={thumbnail}
              canShowSource={index < SOURCE_PREVIEW_COUNT}
            />
          </View>
          <AppText variant="captionStrong" color={index === selectedIndex ? 'accent' : 'text'}>
            {index + 1}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  cell: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  ring: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.page + 3 },
});
