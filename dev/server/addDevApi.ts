import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname } from 'node:path';
import { buffer as readBody } from 'node:stream/consumers';
import { AppError, convertToFailure } from '../../src/core/model/appError';
import { API_PATH, BINARY_CONTENT_TYPE } from '../protocol';
import { type Engines, loadEngines } from './loadEngines';
import { createProfileApi, type ProfileApi } from './profileApi';

const ROUTE_PATTERN = new RegExp(`^${API_PATH}/([a-z0-9]+)/(samples|files|calls)/(.+)$`);
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const CONTENT_TYPE_BY_EXTENSION: Record<string, string | undefined> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.pdf': 'application/pdf',
  '.md': 'text/plain; charset=utf-8',
};

type Middleware = (request: IncomingMessage, response: ServerResponse, next?: () => void) => void;

interface Reply {
  status: number;
  contentType: string;
  body: Uint8Array | string;
}

function createJsonReply(status: number, value: unknown): Reply {
  return { status, contentType: 'application/json', body: JSON.stringify(value ?? null) };
}

function createBinaryReply(body: Uint8Array, fileName = ''): Reply {
  const contentType = CONTENT_TYPE_BY_EXTENSION[extname(fileName)] ?? BINARY_CONTENT_TYPE;
  return { status: 200, contentType, body };
}

/** The host check stops DNS rebinding. The other two stop pages of other origins. */
function isSameOrigin({ headers }: IncomingMessage): boolean {
  const { host = '', origin = `http://${host}`, 'sec-fetch-site': site = 'none' } = headers;
  return (
    LOOPBACK_HOST_PATTERN.test(host) &&
    origin === `http://${host}` &&
    (site === 'same-origin' || site === 'none')
  );
}

async function callMethod(
  api: ProfileApi,
  path: string,
  request: IncomingMessage,
  url: URL,
): Promise<Reply> {
  const [serviceName, methodName] = path.split('/');
  const service = new Map(Object.entries(api)).get(serviceName) ?? {};
  const method = new Map(Object.entries(service)).get(methodName);
  if (request.method !== 'POST' || typeof method !== 'function') {
    return createJsonReply(404, { message: `${request.method} "${path}" is not a call` });
  }
  const callArguments: unknown[] = JSON.parse(url.searchParams.get('arguments') ?? '[]');
  if (request.headers['content-type'] === BINARY_CONTENT_TYPE) {
    callArguments.push(await readBody(request));
  }
  const result: unknown = await method(...callArguments);
  return result instanceof Uint8Array ? createBinaryReply(result) : createJsonReply(200, result);
}

async function handleRequest(request: IncomingMessage, engines: Engines): Promise<Reply> {
  const url = new URL(request.url ?? '', 'http://localhost');
  const route = ROUTE_PATTERN.exec(url.pathname);
  if (!isSameOrigin(request)) return createJsonReply(403, { message: 'origin is not allowed' });
  if (!route) return createJsonReply(404, { message: `no route matches "${url.pathname}"` });

  const [, profileId, resource, path] = route.map(decodeURIComponent);
  const api = createProfileApi(profileId, engines);
  if (resource === 'calls') return callMethod(api, path, request, url);
  if (resource === 'files') return createBinaryReply(await api.files.readBytes(path), path);
  const sampleBytes = engines.samples.bytesByFileName.get(path);
  if (!sampleBytes) throw new AppError('fileMissing', `no sample is named "${path}"`);
  return createBinaryReply(sampleBytes, path);
}

/** Serves the routes of protocol.ts, and passes every other request to `metroMiddleware`. */
export function addDevApi(metroMiddleware: Middleware): Middleware {
  const enginesPromise = loadEngines();
  return async (request, response, next) => {
    if (!request.url?.startsWith(`${API_PATH}/`)) return metroMiddleware(request, response, next);
    const { status, contentType, body } = await handleRequest(request, await enginesPromise).catch(
      (error) => createJsonReply(409, { ...convertToFailure(error), message: String(error) }),
    );
    response.writeHead(status, {
      'Content-Type': contentType,
      'X-Content-Type-Options': 'nosniff',
    });
    response.end(body);
  };
}
