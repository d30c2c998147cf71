import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RowChevron } from '../../../components/RowChevron';
import { useSheet } from '../../../components/sheet/useSheet';
import { Touchable } from '../../../components/Touchable';
import type { DiagramDraft } from '../../../core/model/diagramDraft';
import { useDestination } from '../../../hooks/useDestination';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRuntime } from '../../../hooks/useRuntime';
import { BUTTON_HEIGHT, spacing } from '../../../theme/metrics';
import { planDiagramFiling } from '../../../workflows/diagram/planDiagramFiling';
import { formatNotePath } from './formatNotePath';
import { TargetSheet } from './TargetSheet';

/** Says which note Save writes to, and opens the sheet that changes it. */
export function TargetRow({ draft }: { draft: DiagramDraft }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const destination = useDestination(draft.destinationId);
  const { openSheet, visibility } = useSheet();
  const isLargeText = useIsLargeText();
  if (!destination) return null;
  const plan = planDiagramFiling(runtime, draft, destination);
  const label = <AppText color="textSecondary">{t('diagram.target.label')}</AppText>;

  return (
    <Card>
      <Touchable disabled={draft.isSaving} onPress={() => openSheet()} style={styles.row}>
        {!isLargeText && label}
        <View style={styles.target}>
          {isLargeText && label}
          <AppText variant="bodyMedium" numberOfLines={1} ellipsizeMode="head">
            {plan.notePath === null ? t('diagram.target.newNote') : formatNotePath(plan.notePath)}
          </AppText>
          {plan.notePath === null && !isLargeText && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
              {plan.fileName}
            </AppText>
          )}
        </View>
        <RowChevron />
      </Touchable>
      <TargetSheet {...visibility} draft={draft} destination={destination} plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  target: { flex: 1 },
});
