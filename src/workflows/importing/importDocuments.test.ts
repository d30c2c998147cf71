import { startImportTest } from '../../../test/support/startImportTest';
import { importDocuments } from './importDocuments';

const mode = 'photo';

describe('importDocuments', () => {
  it.each([
    ['combined', [['A', 'B', 'C', 'D']]],
    ['separate', [['A'], ['B', 'D'], ['C']]],
  ] as const)('imports PDF A, image B, PDF C and image D %s as %j', async (grouping, expected) => {
    const { runtime, createImage, createPdf, readAllPageTexts } = await startImportTest();

    const files = [createPdf('A'), createImage('B'), createPdf('C'), createImage('D')];
    await importDocuments(runtime, { files, mode, requestGrouping: async () => grouping });

    expect(await readAllPageTexts()).toEqual(expected);
  });

  it('does not call requestGrouping for one PDF among images', async () => {
    const { runtime, createImage, createPdf } = await startImportTest();
    const requestGrouping = jest.fn();

    const files = [createPdf('A'), createImage('B')];
    await importDocuments(runtime, { files, mode, requestGrouping });

    expect(requestGrouping).not.toHaveBeenCalled();
  });

  it('appends several PDFs to the Draft with draftId without separating them', async () => {
    const { runtime, createDraft, createPdf, readAllPageTexts } = await startImportTest();
    const draftId = await createDraft('A');

    const files = [createPdf('B'), createPdf('C')];
    await importDocuments(runtime, {
      draftId,
      files,
      mode,
      requestGrouping: async () => 'separate',
    });

    expect(await readAllPageTexts()).toEqual([['A', 'B', 'C']]);
  });
});
