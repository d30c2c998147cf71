import { strokeSchema, type Stroke } from '../../core/model/markup';
import { SerialQueue } from '../../core/model/SerialQueue';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { ignoreErrorCodes } from '../vault/vaultAccess';
import { removeMarkup } from './removeMarkup';

function buildStrokePath(markupId: string): string {
  return `${buildOwnerDirectory('markups', markupId)}/strokes.json`;
}

export async function readStrokes({ services }: Runtime, markupId: string): Promise<Stroke[]> {
  const path = buildStrokePath(markupId);
  const json = await ignoreErrorCodes(services.fileStorage.readText(path), 'fileMissing');
  // The first stroke creates the file.
  return json === null ? [] : strokeSchema.array().parse(JSON.parse(json));
}

/** The writer stores strokes in call order, and skips those that a later call has superseded. */
export function createStrokeWriter(
  runtime: Runtime,
  markupId: string,
): (strokes: Stroke[]) => Promise<void> {
  const { markups } = runtime.stores;
  let latestStrokes: Stroke[] = [];
  const writeQueue = new SerialQueue();

  async function writeIfLatest(strokes: Stroke[]): Promise<void> {
    if (strokes !== latestStrokes) return;
    await runtime.services.fileStorage.writeFile(
      buildStrokePath(markupId),
      JSON.stringify(strokes),
    );
    // A write that overlaps a discard creates the directory again.
    if (!markups.findRecord(markupId)) await removeMarkup(runtime, markupId);
  }

  return async (strokes) => {
    const hasStrokes = strokes.length > 0;
    latestStrokes = strokes;
    await Promise.all([
      writeQueue.enqueueTask(() => writeIfLatest(strokes)),
      markups.updateRecord(markupId, (markup) =>
        markup.hasStrokes === hasStrokes ? markup : { ...markup, hasStrokes },
      ),
    ]);
  };
}
