import { AppError } from '../../src/core/model/appError';
import { createId } from '../../src/core/model/id';
import { API_PATH, BINARY_CONTENT_TYPE, PROFILE_ID_KEY } from '../protocol';
import type { ProfileApi } from '../server/profileApi';

const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? createId();
localStorage.setItem(PROFILE_ID_KEY, profileId);

const profileUrl = `${location.origin}${API_PATH}/${profileId}`;

export function getProfileFileUrl(path: string): string {
  return `${profileUrl}/files/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getSampleUrl(fileName: string): string {
  return `${profileUrl}/samples/${fileName}`;
}

async function callServer(methodPath: string, callArguments: unknown[]): Promise<unknown> {
  const bytes = callArguments.find((value) => value instanceof Uint8Array);
  const json = JSON.stringify(bytes ? callArguments.slice(0, -1) : callArguments);
  const url = `${profileUrl}/calls/${methodPath}?arguments=${encodeURIComponent(json)}`;
  const body = bytes && new Blob([new Uint8Array(bytes)], { type: BINARY_CONTENT_TYPE });
  const response = await fetch(url, { method: 'POST', body });
  if (response.headers.get('Content-Type') === BINARY_CONTENT_TYPE) {
    return new Uint8Array(await response.arrayBuffer());
  }
  const result = await response.json();
  if (!response.ok) {
    throw new AppError(result.code ?? 'unexpected', result.message, result.parameters);
  }
  return result;
}

/** A function that runs one method of ProfileApi on the dev server, after `beforeCall`. */
export function bindServerMethod<
  Service extends keyof ProfileApi,
  Method extends keyof ProfileApi[Service] & string,
>(
  service: Service,
  method: Method,
  beforeCall?: () => void | Promise<void>,
): ProfileApi[Service][Method] {
  const callMethod = async (...callArguments: unknown[]): Promise<unknown> => {
    await beforeCall?.();
    return callServer(`${service}/${method}`, callArguments);
  };
  return callMethod as ProfileApi[Service][Method];
}
