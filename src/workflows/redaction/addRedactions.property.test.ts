import fc from 'fast-check';
import { ROTATION_MAPPINGS } from '../../../dev/node/mapBounds';
import { listPageIds, saveAndReadPages } from '../../../test/drafts/draftActions';
import { findTextBounds } from '../../../test/fixtures/createPageFixture';
import type { RgbaImage } from '../../../test/readers/readPdf';
import { createEpcPayload } from '../../../test/redaction/createRecognitionFixture';
import { findLeaks, MAX_BLACK_LEVEL, measureMaxLevel } from '../../../test/redaction/findLeaks';
import { startRedactionTest } from '../../../test/redaction/startRedactionTest';
import { readSavedNote } from '../../../test/support/savedFiles';
import {
  computeBoundingRect,
  getRectCorners,
  UNIT_RECT,
  type Rect,
} from '../../core/model/geometry';
import { PAGE_MODES } from '../../core/model/page';
import { updateDraftEdits } from '../drafts/draftLifecycle';
import { cropPage, movePage, rotatePage, setPageMode } from '../drafts/editPages';
import { requestModelSuggestion } from '../languageModel/requestModelSuggestion';
import type { Runtime } from '../runtime';
import { waitForPages } from '../saving/waitForPages';

function createRatioArbitrary(minPerMille: number, maxPerMille: number) {
  return fc.integer({ min: minPerMille, max: maxPerMille }).map((perMille) => perMille / 1000);
}

// The alphabets are disjoint, so no part of a secret occurs in another word.
const scenarioArbitrary = fc.noBias(
  fc.record({
    secret: fc.stringMatching(/^[KQVWXZ]{8,12}$/),
    words: fc.array(fc.stringMatching(/^[a-h]{2,6}$/), { minLength: 5, maxLength: 5 }),
    secretIndex: fc.nat(5),
    padding: fc.record({ x: createRatioArbitrary(0, 30), y: createRatioArbitrary(0, 20) }),
    initialMode: fc.constantFrom(...PAGE_MODES),
    finalMode: fc.constantFrom(...PAGE_MODES),
    // Each crop keeps the text, the QR code and a marker of the fixture.
    crop: fc.option(
      fc.record({
        x: createRatioArbitrary(0, 80),
        y: createRatioArbitrary(0, 100),
        width: createRatioArbitrary(915, 920),
        height: createRatioArbitrary(830, 900),
      }),
    ),
    rotation: fc.constantFrom(0, 90, 180, 270),
    pageIndex: fc.nat(1),
  }),
);
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listLines({ secret, words, secretIndex }: Scenario) {
  const allWords = [...words.slice(0, secretIndex), secret, ...words.slice(secretIndex)];
  return [allWords.slice(0, 3).join(' '), allWords.slice(3).join(' '), 'Sincerely'];
}

function padRect({ x, y, width, height }: Rect, { padding }: Scenario): Rect {
  return {
    x: x - padding.x,
    y: y - padding.y,
    width: width + 2 * padding.x,
    height: height + 2 * padding.y,
  };
}

async function applyPageEdits(runtime: Runtime, draftId: string, scenario: Scenario) {
  const [pageId] = listPageIds(runtime, draftId);
  await setPageMode(runtime, draftId, pageId, scenario.finalMode);
  await cropPage(runtime, draftId, pageId, scenario.crop && getRectCorners(scenario.crop));
  for (let degrees = 0; degrees < scenario.rotation; degrees += 90) {
    await rotatePage(runtime, draftId, pageId);
  }
  await movePage(runtime, draftId, pageId, scenario.pageIndex);
  await waitForPages(runtime, draftId);
}

/** Where `rect` is after the edits, computed without the app's page transform. */
function computeExpectedRect(rect: Rect, { crop, rotation }: Scenario) {
  const { x, y, width, height } = crop ?? UNIT_RECT;
  const croppedCorners = getRectCorners(rect).map((corner) => ({
    x: (corner.x - x) / width,
    y: (corner.y - y) / height,
  }));
  return computeBoundingRect(croppedCorners.map(ROTATION_MAPPINGS[rotation]));
}

/** PDFium decodes a stencil mask as opacity, in which 255 paints black. */
function invertStencilMask(mask: RgbaImage): RgbaImage {
  return { ...mask, rgba: mask.rgba.map((value) => 255 - value) };
}

async function verifyScenario(scenario: Scenario) {
  const { secret } = scenario;
  const { services, runtime, draftId, fixtures, redactRect } = await startRedactionTest(
    [{ lines: listLines(scenario), qrPayloads: [createEpcPayload({ payee: secret })] }, {}],
    scenario.initialMode,
  );
  const { fileStorage, recognizer } = services;
  recognizer.languageModelStatus = 'available';
  await updateDraftEdits(runtime, draftId, {
    title: `Bill ${secret}`,
    templatePath: 'Templates/Bill.md',
  });
  const secretBounds = findTextBounds(fixtures[0], secret);

  await redactRect(padRect(secretBounds, scenario));
  await requestModelSuggestion(runtime, runtime.stores.drafts.getRecord(draftId));
  await applyPageEdits(runtime, draftId, scenario);
  await requestModelSuggestion(runtime, runtime.stores.drafts.getRecord(draftId));
  const pages = await saveAndReadPages(services, runtime, draftId, { decodeImages: true });

  expect(recognizer.prompts[0]).toContain('Sincerely');
  expect(readSavedNote(services)).toContain('Sincerely');
  for (const part of [secret.slice(0, 4), secret.slice(-4)]) {
    expect(await findLeaks(services, part)).toEqual([]);
    expect(recognizer.prompts.join()).not.toContain(part);
  }
  const thumbnailPath = `filings/${draftId}/thumbnail.jpg`;
  expect(fileStorage.listPaths().filter((path) => /^(pages|saves)\/|\.jpg$/.test(path))).toEqual([
    thumbnailPath,
  ]);

  const [baseImage, ...stencilMasks] = pages[scenario.pageIndex].images;
  const expectedRect = computeExpectedRect(secretBounds, scenario);
  for (const image of [baseImage, ...stencilMasks.map(invertStencilMask)]) {
    expect(measureMaxLevel(image, expectedRect)).toBeLessThan(MAX_BLACK_LEVEL);
  }
}

describe('a saved redaction', () => {
  it('leaves the hidden word nowhere and its region black, for random words, edits and modes', () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, verifyScenario), {
      seed: 7,
      numRuns: 7,
      endOnFailure: true,
    }));
});
