import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollColumn } from '../../components/ScrollColumn';
import type { PropertyValue } from '../../core/model/property';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SIDE_PANEL_WIDTH, spacing } from '../../theme/metrics';
import { DraftSummary } from './DraftSummary';
import { PropertyForm } from './form/PropertyForm';
import { PagePanel } from './PagePanel';
import { SaveBar } from './SaveBar';
import { FilingSentence } from './sentence/FilingSentence';
import type { Review } from './useReview';

export function ReviewContent({ review }: { review: Review }): ReactNode {
  const isWideLayout = useIsWideLayout();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { draft, plan } = review;
  const selectedRegion = plan.properties.find(({ key }) => key === selectedKey)?.region ?? null;
  const isLocked = draft.state === 'saving' || draft.state === 'saved';

  function selectProperty(property: PropertyValue | null): void {
    setSelectedKey(property?.key ?? null);
    if (property?.region) setPageIndex(property.region.pageIndex);
  }

  return (
    <View style={styles.panels}>
      {isWideLayout && (
        <PagePanel
          pages={draft.pages}
          pageIndex={pageIndex}
          region={selectedRegion}
          onSelectPage={setPageIndex}
        />
      )}
      <View style={isWideLayout ? styles.sidePanel : styles.fill}>
        <View style={[styles.fill, isLocked && styles.locked]}>
          <ScrollColumn contentStyle={isWideLayout && styles.wideContent}>
            <DraftSummary draft={draft} hasThumbnails={!isWideLayout} />
            <View style={styles.form}>
              <FilingSentence review={review} />
              <PropertyForm
                review={review}
                selectedKey={selectedKey}
                onSelectProperty={selectProperty}
              />
            </View>
          </ScrollColumn>
        </View>
        <SaveBar review={review} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  fill: { flex: 1 },
  locked: { pointerEvents: 'none' },
  wideContent: { paddingTop: spacing.lg },
  form: { gap: spacing.xs },
});
