import { SerialQueue } from './SerialQueue';

describe('SerialQueue', () => {
  it('starts a task after the slower earlier one has ended', async () => {
    const queue = new SerialQueue();
    const events: string[] = [];

    void queue.enqueueTask(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('first');
    });
    await queue.enqueueTask(async () => events.push('second'));

    expect(events).toEqual(['first', 'second']);
  });

  it('rejects only the promise of the task that fails', async () => {
    const queue = new SerialQueue();

    const results = await Promise.allSettled([
      queue.enqueueTask(() => Promise.reject(new Error('injected fault'))),
      queue.enqueueTask(async () => 'second'),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
  });
});
