import dgram from 'node:dgram';
import dns from 'node:dns';
import net from 'node:net';
import { createPageFixture } from '../fixtures/createPageFixture';
import { readPdf } from '../readers/readPdf';
import { saveAndWait, scanAndOpenReview } from '../support/appActions';
import { readSavedPdfBytes } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

function trapNetworkApis() {
  const trap = jest.fn((): never => {
    throw new Error('a network API was called');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    Object.defineProperty(globalThis, name, { value: trap, configurable: true });
  }
  jest.spyOn(net.Socket.prototype, 'connect').mockImplementation(trap);
  jest.spyOn(dgram, 'createSocket').mockImplementation(trap);
  jest.spyOn(dns, 'lookup').mockImplementation(trap);
  return trap;
}

afterEach(() => jest.restoreAllMocks());

describe('acceptance check 10: airplane mode', () => {
  it('scans, recognizes and saves without calling a network API', async () => {
    const trap = trapNetworkApis();
    const { services } = await startTestRuntime();

    await scanAndOpenReview(services, [createPageFixture(services, { lines: ['Boarding pass'] })]);
    await saveAndWait();

    expect(readPdf(readSavedPdfBytes(services)).pages[0].text).toContain('Boarding pass');
    expect(trap).not.toHaveBeenCalled();
  });
});
