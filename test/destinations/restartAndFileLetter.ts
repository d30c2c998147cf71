import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { createPageFixture } from '../fixtures/createPageFixture';
import { createScannedDraft, launchRuntime, reviewAndSaveDraft } from '../support/startTestRuntime';

/** Closes the screens, and files "Lease" of 2025-03-04 with only what they have stored. */
export async function restartAndFileLetter(services: FakeServices) {
  await screen.unmount();
  const runtime = await launchRuntime(services);
  const page = createPageFixture(services, { lines: ['Lease', '04.03.2025'] });
  const { filing } = await reviewAndSaveDraft(runtime, await createScannedDraft(runtime, [page]));
  return filing;
}
