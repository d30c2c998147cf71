import { buildDiagramPrompt, buildRetryPrompt } from '../../core/diagram/diagramPrompt';
import { MAX_NODE_COUNT } from '../../core/diagram/flowchart';
import { groupLabels, type DiagramLabel } from '../../core/diagram/groupLabels';
import {
  formatLabelSource,
  parseModelAnswer,
  type ModelDiagram,
} from '../../core/diagram/parseModelAnswer';
import { throwIfAborted } from '../../core/model/appError';
import { hasInitialSource, type ConversionOutcome } from '../../core/model/diagramDraft';
import type { StoredImage } from '../../core/model/page';
import { askLanguageModel, getLanguageModelAvailability } from '../languageModel/askLanguageModel';
import type { Runtime } from '../runtime';
import { updateDiagramDraft } from './editDiagramDraft';
import { recognizePhotoText } from './recognizePhotoText';

/** A photo with more words shows prose, and grouping takes quadratic time. */
const MAX_WORD_COUNT = 500;

interface ConversionMonitor {
  /** Called when the labels have been read and the language model is asked. */
  onModelRequest?(): void;
  signal?: AbortSignal;
}

/** Resolves to the labels, or to the outcome that says why there are none to use. */
async function readLabels(
  runtime: Runtime,
  photo: StoredImage,
): Promise<DiagramLabel[] | ConversionOutcome> {
  const text = await recognizePhotoText(runtime, photo).catch(() => null);
  if (!text) return 'recognitionFailed';
  if (text.lines.flatMap(({ words }) => words).length > MAX_WORD_COUNT) return 'tooMuchText';
  const labels = groupLabels(text);
  if (labels.length > MAX_NODE_COUNT) return 'tooMuchText';
  return labels.length === 0 ? 'noText' : labels;
}

/** Asks a second time, with the parser's error, when the first answer is invalid. */
async function requestDiagram(
  runtime: Runtime,
  labels: DiagramLabel[],
  signal?: AbortSignal,
): Promise<ModelDiagram | null> {
  async function sendPrompt(prompt: string): Promise<ModelDiagram | null> {
    throwIfAborted(signal);
    const answer = await askLanguageModel(runtime, (recognizer) => recognizer.generateText(prompt));
    return parseModelAnswer(answer, labels);
  }

  const diagram = await sendPrompt(buildDiagramPrompt(labels));
  if (!diagram?.problem) return diagram;
  const retryPrompt = buildRetryPrompt(labels, diagram.diagramSource, diagram.problem);
  return (await sendPrompt(retryPrompt)) ?? diagram;
}

/**
 * Replaces the source with the model's diagram of the photo, or with the photo's labels on a device
 * without a model. After a cancel or a failure, a source that the user has written is unchanged.
 */
export async function convertDiagramPhoto(
  runtime: Runtime,
  diagramId: string,
  { onModelRequest, signal }: ConversionMonitor = {},
): Promise<void> {
  const draft = runtime.stores.diagramDrafts.getRecord(diagramId);
  if (!draft.photo) throw new Error(`DiagramDraft ${diagramId} has no photo`);

  function storeResult(conversionOutcome: ConversionOutcome, diagramSource: string): Promise<void> {
    throwIfAborted(signal);
    return updateDiagramDraft(runtime, diagramId, { conversionOutcome, diagramSource });
  }

  const labels = await readLabels(runtime, draft.photo);
  if (!Array.isArray(labels)) return storeResult(labels, draft.diagramSource);

  const labelSource = formatLabelSource(labels);
  const isModelAvailable = (await getLanguageModelAvailability(runtime)) === 'available';
  if (!isModelAvailable) return storeResult('labelsOnly', labelSource);

  // The labels are stored first, so that a cancel or a kill leaves something to work with.
  if (hasInitialSource(draft)) await storeResult('labelsOnly', labelSource);
  throwIfAborted(signal);
  onModelRequest?.();
  const diagram = await requestDiagram(runtime, labels, signal);
  if (diagram) return storeResult('converted', diagram.diagramSource);
  return storeResult('noAnswer', hasInitialSource(draft) ? labelSource : draft.diagramSource);
}
