import { FakeSystemEntry } from '../../../test/fakes/FakeSystemEntry';
import { consumeIncomingShare, hasPendingShare } from './consumeIncomingShare';

describe('consumeIncomingShare', () => {
  it('clears the share when importShare rejects', async () => {
    const systemEntry = new FakeSystemEntry();
    const clearIncomingShare = jest.spyOn(systemEntry, 'clearIncomingShare');

    const consumption = consumeIncomingShare(systemEntry, () =>
      Promise.reject(new Error('failed')),
    );

    await expect(consumption).rejects.toThrow('failed');
    expect(clearIncomingShare).toHaveBeenCalledTimes(1);
  });

  it('clears the share only after the last of two overlapping imports', async () => {
    const systemEntry = new FakeSystemEntry();
    const events: string[] = [];
    jest.spyOn(systemEntry, 'clearIncomingShare').mockImplementation(() => events.push('cleared'));

    await consumeIncomingShare(systemEntry, async () => {
      await consumeIncomingShare(systemEntry, async () => void events.push('second imported'));
      events.push('first imported');
    });

    expect(events).toEqual(['second imported', 'first imported', 'cleared']);
  });
});

describe('hasPendingShare', () => {
  it('is true only until the import of the share starts', async () => {
    const systemEntry = new FakeSystemEntry();
    systemEntry.incomingShare = { files: [], unsupportedItemCount: 1 };
    const results = [await hasPendingShare(systemEntry)];

    await consumeIncomingShare(systemEntry, async () => {
      results.push(await hasPendingShare(systemEntry));
    });

    expect(results).toEqual([true, false]);
  });
});
