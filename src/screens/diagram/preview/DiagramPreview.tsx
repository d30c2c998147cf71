import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { ZoomableView } from '../../../components/zoom/ZoomableView';
import type { Flowchart } from '../../../core/diagram/flowchart';
import { spacing } from '../../../theme/metrics';
import type { DiagramStatus, ValidDiagram } from '../useParsedDiagram';
import { DrawingView } from './DrawingView';
import { useDiagramDrawing } from './useDiagramDrawing';

/** The drawing in words, for screen readers. */
function describeFlowchart(t: TFunction, { nodes, edges }: Flowchart): string {
  const textsById = new Map(nodes.map(({ id, text }) => [id, text]));
  const edgeDescriptions = edges.map(({ sourceId, targetId, text }) =>
    t('diagram.view.edgeDescription', {
      source: `${textsById.get(sourceId)} ${text}`.trim(),
      target: textsById.get(targetId),
    }),
  );
  const descriptions = edges.length > 0 ? edgeDescriptions : [...textsById.values()];
  return t('diagram.view.previewLabel', { description: descriptions.join('; ') });
}

function PreviewMessage({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.message}>
      <Icon name="git-network-outline" size={32} color="textSecondary" />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

function ZoomableDiagram({ diagram }: { diagram: ValidDiagram }): ReactNode {
  const { t } = useTranslation();
  const { value: drawing, failure } = useDiagramDrawing(diagram);
  if (failure) return <PreviewMessage message={t('diagram.view.failed')} />;
  if (!drawing) return <Spinner />;
  return (
    <ZoomableView naturalSize={drawing}>
      {(size, { scale }) => (
        <DrawingView
          drawing={drawing}
          size={size}
          zoomScale={scale}
          accessibilityLabel={describeFlowchart(t, diagram.flowchart)}
        />
      )}
    </ZoomableView>
  );
}

/** Shows the last valid diagram, also while the source has a problem. */
export function DiagramPreview({
  status: { validDiagram, problem },
}: {
  status: DiagramStatus;
}): ReactNode {
  const { t } = useTranslation();
  if (!validDiagram) {
    return problem ? <PreviewMessage message={t('diagram.view.invalid')} /> : <Spinner />;
  }
  if (validDiagram.flowchart.nodes.length === 0) {
    return <PreviewMessage message={t('diagram.view.empty')} />;
  }
  return <ZoomableDiagram diagram={validDiagram} />;
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl },
});
