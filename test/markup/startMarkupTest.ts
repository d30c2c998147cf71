import { startMarkup } from '../../src/workflows/markup/startMarkup';
import { createStrokeWriter } from '../../src/workflows/markup/strokeFile';
import type { FakeServices } from '../fakes/createFakeServices';
import { createPageFixture } from '../fixtures/createPageFixture';
import { FIXTURE_SIZE } from '../fixtures/pageMarker';
import { decodeJpeg, measureMeanColor } from '../imaging/measurePixels';
import { startTestRuntime } from '../support/startTestRuntime';
import { createStrokeFixture } from './markupFixtures';

/** Across the blank center of the photo. */
export const RED_STROKE = createStrokeFixture(
  [
    [100, 283],
    [300, 283],
  ],
  { width: 20 },
);

export function containsRedStroke(bytes: Uint8Array): boolean {
  const center = { x: 0.49, y: 0.495, width: 0.02, height: 0.01 };
  const [red, green, blue] = measureMeanColor(decodeJpeg({ ...FIXTURE_SIZE, bytes }), center);
  return red > 200 && green < 100 && blue < 100;
}

/** The private files and records of unfinished work. */
export function listWorkEntries({ fileStorage, recordStorage }: FakeServices): string[] {
  return [...fileStorage.listPaths(), ...recordStorage.records.keys()].filter((name) =>
    /^(markups?|draft|pages|saves)\//.test(name),
  );
}

/** A first launch with a new Markup, whose photo reads "Sprint goals". */
export async function startMarkupTest() {
  const { services, runtime } = await startTestRuntime();
  await startMarkup(runtime, 'markup1', createPageFixture(services, { lines: ['Sprint goals'] }));
  const markup = runtime.stores.markups.getRecord('markup1');
  return { services, runtime, markup, writeStrokes: createStrokeWriter(runtime, markup.id) };
}
