import { createStrokeFixture } from '../../../test/markup/markupFixtures';
import { listWorkEntries, RED_STROKE, startMarkupTest } from '../../../test/markup/startMarkupTest';
import { launchRuntime } from '../../../test/support/startTestRuntime';
import { discardMarkup } from './discardMarkup';
import { readStrokes } from './strokeFile';

const DOT = createStrokeFixture([[5.25, 7]], { tool: 'highlighter' });

describe('createStrokeWriter', () => {
  it('keeps the strokes of the last of several concurrent calls across a restart', async () => {
    const { services, markup, writeStrokes } = await startMarkupTest();

    await Promise.all([writeStrokes([DOT]), writeStrokes([]), writeStrokes([RED_STROKE, DOT])]);

    expect(await readStrokes(await launchRuntime(services), markup.id)).toEqual([RED_STROKE, DOT]);
  });

  it('stores every stroke with the call after a diskFull rejection', async () => {
    const { services, runtime, markup, writeStrokes } = await startMarkupTest();
    services.fileStorage.isDiskFull = true;
    await expect(writeStrokes([DOT])).rejects.toMatchObject({ code: 'diskFull' });
    services.fileStorage.isDiskFull = false;

    await writeStrokes([DOT, RED_STROKE]);

    expect(await readStrokes(runtime, markup.id)).toEqual([DOT, RED_STROKE]);
  });

  it('leaves no file when it finishes after a discard', async () => {
    const { services, runtime, markup, writeStrokes } = await startMarkupTest();
    await discardMarkup(runtime, markup.id);

    await writeStrokes([DOT]);

    expect(listWorkEntries(services)).toEqual([]);
  });
});

describe('readStrokes', () => {
  it('resolves to no strokes for a new Markup', async () => {
    const { runtime, markup } = await startMarkupTest();

    expect(await readStrokes(runtime, markup.id)).toEqual([]);
  });
});
