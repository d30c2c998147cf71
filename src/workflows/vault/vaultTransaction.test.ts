import { createTransactionFixture } from '../../../test/vault/createTransactionFixture';
import { AppError } from '../../core/model/appError';

type Fixture = ReturnType<typeof createTransactionFixture>;
interface FaultPosition {
  hook: 'beforeCall' | 'afterCall';
  callNumber: number;
}

const EXISTING_FILES = { 'Files/Old.pdf': 'Old PDF', 'Inbox/Bill.md': 'Old note' };
const EXISTING_PATHS = ['Files/', 'Files/Old.pdf', 'Inbox/', 'Inbox/Bill.md'];
const SAVED_FILES = {
  ...EXISTING_FILES,
  'Files/2025/Bill 2.pdf': 'PDF of draft1',
  'Inbox/Bill 2.md': 'draft1 ![[Files/2025/Bill 2.pdf]]',
};
const SAVE_CALL_COUNT = 8;
const ROLLBACK_CALL_COUNT = 8;

function listPositions(callCount: number): FaultPosition[] {
  return Array.from({ length: callCount }, (_, index) => index + 1).flatMap((callNumber) => [
    { hook: 'beforeCall', callNumber },
    { hook: 'afterCall', callNumber },
  ]);
}

function injectFault(
  { vaultStore }: Fixture,
  position: FaultPosition,
  raiseFault: () => void | Promise<void>,
) {
  let callCount = 0;
  vaultStore[position.hook] = () =>
    ++callCount === position.callNumber ? raiseFault() : undefined;
}

/** Suspends `operation` forever at `position`, so that none of its error handling runs. */
function runUntilKilled(
  fixture: Fixture,
  position: FaultPosition,
  operation: () => Promise<unknown>,
) {
  return new Promise<void>((resolve, reject) => {
    injectFault(fixture, position, () => new Promise(() => resolve()));
    operation().then(() => reject(new Error('operation ended before position')), reject);
  });
}

async function expectRetryToSaveOnePair(fixture: Fixture) {
  await fixture.rollBack();
  expect(fixture.vaultStore.listPaths()).toEqual(EXISTING_PATHS);
  await fixture.writeFiles();
  expect(fixture.readAllFiles()).toEqual(SAVED_FILES);
}

test('the fault positions cover every VaultStore call of a save and of its rollback', async () => {
  const { writeFiles, rollBack, vaultStore } = createTransactionFixture(EXISTING_FILES);
  await writeFiles();
  expect(vaultStore.calls).toHaveLength(SAVE_CALL_COUNT);
  await rollBack();
  expect(vaultStore.calls).toHaveLength(SAVE_CALL_COUNT + ROLLBACK_CALL_COUNT);
});

describe.each(listPositions(SAVE_CALL_COUNT))('at $hook $callNumber of a save', (position) => {
  it.each(['writeRefused', 'diskFull'] as const)('rolls back %s at once', async (code) => {
    const fixture = createTransactionFixture(EXISTING_FILES);
    injectFault(fixture, position, () => Promise.reject(new AppError(code, 'injected fault')));
    await expect(fixture.writeFiles()).rejects.toMatchObject({ code });
    expect(fixture.stored.pendingWrite).toBeNull();
    await expectRetryToSaveOnePair(fixture);
  });

  it('rolls back a lost grant after reconnecting', async () => {
    const fixture = createTransactionFixture(EXISTING_FILES);
    injectFault(fixture, position, () => {
      fixture.vaultStore.isAccessLost = true;
      throw new AppError('accessLost', 'injected fault');
    });
    await expect(fixture.writeFiles()).rejects.toMatchObject({ code: 'accessLost' });
    await fixture.vaultStore.pickDirectory();
    await expectRetryToSaveOnePair(fixture);
  });

  it('rolls back a kill from the stored PendingWrite', async () => {
    const fixture = createTransactionFixture(EXISTING_FILES);
    await runUntilKilled(fixture, position, fixture.writeFiles);
    await expectRetryToSaveOnePair(fixture);
  });

  it('rolls back a kill when the provider changes temporary names', async () => {
    const fixture = createTransactionFixture(EXISTING_FILES);
    fixture.vaultStore.assignFileName = (name) => name.replace(/^\.(.*\.tmp)$/, '_$1.txt');
    await runUntilKilled(fixture, position, fixture.writeFiles);
    await expectRetryToSaveOnePair(fixture);
  });
});

// The last call renames the note and completes the save, so it cannot be cancelled.
test.each(listPositions(SAVE_CALL_COUNT - 1))(
  'a cancel at $hook $callNumber is rolled back at once',
  async (position) => {
    const fixture = createTransactionFixture(EXISTING_FILES);
    const controller = new AbortController();
    injectFault(fixture, position, () => controller.abort());
    await expect(fixture.writeFiles({ signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(fixture.stored.pendingWrite).toBeNull();
    await expectRetryToSaveOnePair(fixture);
  },
);

test.each(listPositions(ROLLBACK_CALL_COUNT))(
  'a rollback that is killed at $hook $callNumber can be repeated',
  async (position) => {
    const fixture = createTransactionFixture(EXISTING_FILES);
    await fixture.writeFiles();
    await runUntilKilled(fixture, position, fixture.rollBack);
    await expectRetryToSaveOnePair(fixture);
  },
);
