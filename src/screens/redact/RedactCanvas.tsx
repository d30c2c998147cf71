import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { PageImage } from '../../components/PageImage';
import type { PageSelection } from '../../components/pages/usePageSelection';
import { ZoomableView } from '../../components/zoom/ZoomableView';
import { computeRedactionRects } from '../../core/redaction/redactionGeometry';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { describeFailure } from '../../i18n/describeFailure';
import { reprocessPage, resolveCanvasState } from '../../workflows/redaction/redactionCanvas';
import { RedactionOverlay } from './RedactionOverlay';
import { useStrokes } from './useStrokes';
import type { UnconfirmedBox } from './useUnconfirmedBox';

interface RedactCanvasProps {
  selection: PageSelection;
  box: UnconfirmedBox;
  /** Shown above the page once it can be drawn on. */
  hint: ReactNode;
}

export function RedactCanvas({ selection, box, hint }: RedactCanvasProps): ReactNode {
  const { draft, page, pageIndex } = selection;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const { strokeState, strokeHandlers } = useStrokes(box);
  const state = resolveCanvasState(page);
  const pageNumber = pageIndex + 1;

  if (state.status === 'pending') {
    return <LoadingState message={t('redact.preparing', { pageNumber })} />;
  }
  if (state.status === 'failed') {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.failure}>
        <ErrorState
          title={t('redact.unavailable')}
          message={describeFailure(t, { code: state.errorCode, parameters: { pageNumber } })}
          onRetry={() => void reprocessPage(runtime, draft.id, page.id).catch(showError)}
        />
      </ScrollView>
    );
  }
  return (
    <>
      {hint}
      <ZoomableView key={page.id} naturalSize={state.previewSize} strokeHandlers={strokeHandlers}>
        {(size, { scale }) => (
          <PageImage
            path={state.previewPath}
            size={size}
            accessibilityLabel={t('redact.pageLabel', { pageNumber })}
          >
            <RedactionOverlay
              redactionRects={computeRedactionRects(page)}
              strokeState={strokeState}
              scale={scale}
              size={size}
            />
          </PageImage>
        )}
      </ZoomableView>
    </>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1 } });
