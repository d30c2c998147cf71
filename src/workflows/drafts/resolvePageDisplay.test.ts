import { getRectCorners } from '../../core/model/geometry';
import { createPage, resolvePageGeometry, type Page } from '../../core/model/page';
import { computeOutputKey } from '../../core/model/pageStatus';
import { resolvePageDisplay } from './resolvePageDisplay';

const SOURCE = { path: 'pages/p/source.jpg', width: 300, height: 400 };
const NEW_PAGE = createPage({ id: 'p', mode: 'photo', source: SOURCE, isSourceCropped: true });
const REDACTION = {
  id: 'redaction1',
  qrCodeCorners: [],
  hiddenTexts: [],
  sourceCorners: getRectCorners({ x: 0, y: 0, width: 1, height: 0.1 }),
};
const THUMBNAIL_PATH = 'pages/p/r/thumbnail.jpg';
const OPTIONS = { kind: 'thumbnail', canShowSource: true } as const;

function addOutput(page: Page): Page {
  const { rotation } = resolvePageGeometry(page);
  const key = computeOutputKey(page);
  const contents = { byteCount: 1, wordCount: 0, firstLine: null, isBlank: false };
  return { ...page, output: { key, revision: 'r', width: 30, height: 40, rotation, ...contents } };
}

describe('resolvePageDisplay', () => {
  it('turns a stale thumbnail by the difference to its own rotation', () => {
    const page = addOutput({ ...NEW_PAGE, manualRotation: 270 });

    expect(resolvePageDisplay({ ...page, manualRotation: 0 }, OPTIONS)).toEqual({
      path: THUMBNAIL_PATH,
      rotation: 90,
      size: { width: 40, height: 30 },
    });
  });

  it('returns the turned source image before the first output', () => {
    expect(resolvePageDisplay({ ...NEW_PAGE, manualRotation: 90 }, OPTIONS)).toEqual({
      path: SOURCE.path,
      rotation: 90,
      size: { width: 400, height: 300 },
    });
  });

  it('returns no source image without canShowSource', () => {
    expect(resolvePageDisplay(NEW_PAGE, { kind: 'thumbnail' }).path).toBeNull();
  });

  it('returns no source image for a page with a redaction', () => {
    expect(resolvePageDisplay({ ...NEW_PAGE, redactions: [REDACTION] }, OPTIONS).path).toBeNull();
  });

  it('returns no thumbnail that predates a redaction', () => {
    const page = { ...addOutput(NEW_PAGE), redactions: [REDACTION] };

    expect(resolvePageDisplay(page, OPTIONS).path).toBeNull();
  });

  it('returns a stale thumbnail that has every redaction', () => {
    const page = addOutput({ ...NEW_PAGE, redactions: [REDACTION] });

    expect(resolvePageDisplay({ ...page, mode: 'bw' }, OPTIONS).path).toBe(THUMBNAIL_PATH);
  });
});
