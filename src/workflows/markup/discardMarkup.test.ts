import { listWorkEntries, RED_STROKE, startMarkupTest } from '../../../test/markup/startMarkupTest';
import { stopRuntime } from '../../../test/support/startTestRuntime';
import { discardMarkup, discardMarkupIfUntouched } from './discardMarkup';
import { keepMarkup } from './keepMarkup';

describe('discardMarkup', () => {
  it('leaves nothing of a Markup that was kept twice', async () => {
    const { services, runtime, markup, writeStrokes } = await startMarkupTest();
    stopRuntime(services);
    await keepMarkup(runtime, markup, []);
    await writeStrokes([RED_STROKE]);
    await keepMarkup(runtime, markup, [RED_STROKE]);

    await discardMarkup(runtime, markup.id);

    expect(listWorkEntries(services)).toEqual([]);
  });
});

describe('discardMarkupIfUntouched', () => {
  it('leaves nothing of a Markup without strokes', async () => {
    const { services, runtime, markup } = await startMarkupTest();

    await discardMarkupIfUntouched(runtime, markup.id);

    expect(listWorkEntries(services)).toEqual([]);
  });

  it('keeps a Markup whose first stroke is still being written', async () => {
    const { runtime, markup, writeStrokes } = await startMarkupTest();

    await Promise.all([writeStrokes([RED_STROKE]), discardMarkupIfUntouched(runtime, markup.id)]);

    expect(runtime.stores.markups.listStoredIds()).toEqual([markup.id]);
  });

  it('keeps a Markup without strokes that has a Draft', async () => {
    const { services, runtime, markup } = await startMarkupTest();
    stopRuntime(services);
    await keepMarkup(runtime, markup, []);

    await discardMarkupIfUntouched(runtime, markup.id);

    expect(runtime.stores.markups.listStoredIds()).toEqual([markup.id]);
  });
});
