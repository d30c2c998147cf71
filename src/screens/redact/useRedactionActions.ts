import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/toast/ToastProvider';
import type { RedactionSummary } from '../../core/redaction/listRedactions';
import type { DroppedEdits } from '../../core/redaction/redactEdits';
import type { RedactionTarget } from '../../core/redaction/redactionGeometry';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { addRedactions } from '../../workflows/redaction/addRedactions';
import { removeRedaction } from '../../workflows/redaction/removeRedaction';

interface RedactionActions {
  /** Shows a failure instead of rejecting. */
  redactTargets(targets: RedactionTarget[]): Promise<void>;
  undoRedaction(redaction: RedactionSummary): void;
}

export function useRedactionActions(draftId: string): RedactionActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const showToast = useShowToast();

  function showDroppedEdits({ fields, propertyKeys }: DroppedEdits): void {
    const fieldNames = fields.map((field) => t(`redact.droppedEdits.${field}`));
    const names = [...fieldNames, ...propertyKeys].join(', ');
    if (names) showToast({ message: t('redact.droppedEdits.message', { names }) });
  }

  return {
    redactTargets: (targets) => {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      return addRedactions(runtime, draftId, targets).then(showDroppedEdits, showError);
    },
    undoRedaction: ({ id, pageId }) =>
      void removeRedaction(runtime, draftId, pageId, id).catch(showError),
  };
}
