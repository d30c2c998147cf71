import { createId } from '../core/model/id';

/** The app's scheme, then one host or path segment. The query and the fragment are ignored. */
const LINK_PATTERN = /^(?:scannotes:)?\/{1,3}([a-z-]+)\/?(?:[?#]|$)/i;

/** A screen that is already open starts over when its `requestId` changes. */
export function buildRequestPath(pathname: '/capture' | '/incoming-share'): string {
  return `${pathname}?requestId=${createId()}`;
}

/**
 * The path to open for a link from outside the app. No part of `link` is passed on, so a link can
 * name no other route, record or file. A development client reads its launch URL natively.
 */
export function resolveSystemLink(link: string): string {
  switch (LINK_PATTERN.exec(link)?.[1].toLowerCase()) {
    case 'scan':
      return buildRequestPath('/capture');
    case 'expo-sharing':
      return buildRequestPath('/incoming-share');
    default:
      return '/';
  }
}
