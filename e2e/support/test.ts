import { rm } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { PROFILE_ID_KEY } from '../../dev/protocol';
import { createSampleDirectory, getProfileDirectory } from '../../dev/server/profileDirectory';
import { createId } from '../../src/core/model/id';
import { createI18n } from '../../src/i18n/i18n';
import { AppPage } from './AppPage';
import { SampleDirectory } from './SampleDirectory';
import { StandIns } from './StandIns';

interface Fixtures {
  app: AppPage;
  profileId: string;
  standIns: StandIns;
  vault: SampleDirectory;
  emptyDirectory: SampleDirectory;
  /** The app's translations in the project's language. */
  t: TFunction;
  /** Blocked, and asserted to be empty after each test. */
  externalRequests: string[];
  /** Asserted to be empty after each test. A test that provokes an error removes it. */
  pageErrors: Error[];
}

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';
}

export const test = baseTest.extend<Fixtures>({
  profileId: [
    async ({ context, baseURL }, provide) => {
      const profileId = `test${createId()}`;
      await context.addInitScript(
        ({ origin, key, value }) => {
          if (location.origin === origin) localStorage.setItem(key, value);
        },
        { origin: baseURL, key: PROFILE_ID_KEY, value: profileId },
      );
      await provide(profileId);
      await rm(getProfileDirectory(profileId), { recursive: true, force: true, maxRetries: 3 });
    },
    { auto: true },
  ],
  externalRequests: [
    async ({ context }, provide) => {
      const urls: string[] = [];
      await context.route(isExternalUrl, (route) => {
        urls.push(route.request().url());
        return route.abort();
      });
      // No socket is connected, so an edit during the test cannot reload the page through Metro.
      await context.routeWebSocket(/./, (socket) => {
        if (isExternalUrl(new URL(socket.url()))) urls.push(socket.url());
      });
      await provide(urls);
      expect(urls, 'requests that left localhost').toEqual([]);
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide(errors);
      expect(
        errors.map(({ stack, message }) => stack || message),
        'page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page, standIns, t }, provide) => provide(new AppPage(page, standIns, t)),
  standIns: ({ page }, provide) => provide(new StandIns(page)),
  vault: async ({ profileId }, provide) =>
    provide(new SampleDirectory(await createSampleDirectory(profileId, 'Personal vault'))),
  emptyDirectory: async ({ profileId }, provide) =>
    provide(new SampleDirectory(await createSampleDirectory(profileId, 'Empty folder'))),
  t: ({ locale }, provide) => provide(createI18n(locale ?? 'en').t),
});
