import { hasErrorCode } from '../../core/model/appError';
import { strokeSchema, type Stroke } from '../../core/model/markup';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { removeMarkup } from './removeMarkup';

function buildStrokePath(markupId: string): string {
  return `${buildOwnerDirectory('markups', markupId)}/strokes.json`;
}

export async function readStrokes({ services }: Runtime, markupId: string): Promise<Stroke[]> {
  try {
    const json = await services.fileStorage.readText(buildStrokePath(markupId));
    return strokeSchema.array().parse(JSON.parse(json));
  } catch (error) {
    // The first stroke creates the file.
    if (hasErrorCode(error, 'fileMissing')) return [];
    throw error;
  }
}

/** The writer stores strokes in call order, and skips those that a later call has superseded. */
export function createStrokeWriter(
  runtime: Runtime,
  markupId: string,
): (strokes: Stroke[]) => Promise<void> {
  const { markups } = runtime.stores;
  let latestStrokes: Stroke[] = [];
  let lastWrite = Promise.resolve();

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
    const writeFile = (): Promise<void> => writeIfLatest(strokes);
    latestStrokes = strokes;
    lastWrite = lastWrite.then(writeFile, writeFile);
    await Promise.all([
      lastWrite,
      markups.updateRecord(markupId, (markup) =>
        markup.hasStrokes === hasStrokes ? markup : { ...markup, hasStrokes },
      ),
    ]);
  };
}
