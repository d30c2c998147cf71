import { once } from 'node:events';
import { createServer, get, type OutgoingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { addDevApi } from './addDevApi';

const SAMPLE_PATH = '/dev-api/test/samples/letter-1.jpg';

const server = createServer(addDevApi((_, response) => response.end()));
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function sendRequest(path: string, headers: OutgoingHttpHeaders = {}) {
  const { address, port } = server.address() as AddressInfo;
  const [response] = await once(get({ host: address, port, path, headers }), 'response');
  return { status: response.statusCode, body: await readText(response) };
}

test('serves a same-origin request', async () => {
  const { status } = await sendRequest(SAMPLE_PATH, { 'sec-fetch-site': 'same-origin' });

  expect(status).toBe(200);
});

test.each([
  { origin: 'http://other.example' },
  { host: 'other.example' },
  { 'sec-fetch-site': 'cross-site' },
])('refuses a request with the headers %j', async (headers) => {
  const { status } = await sendRequest(SAMPLE_PATH, headers);

  expect(status).toBe(403);
});

test('refuses a path outside the profile directory', async () => {
  const { body } = await sendRequest('/dev-api/test/files/..%2Fother%2Fnote.md');

  expect(JSON.parse(body).code).toBe('writeRefused');
});
