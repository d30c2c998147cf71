import { router, type Href } from 'expo-router';
import type { PageMode } from '../core/model/page';

/** Without `draftId`, Capture starts a new Draft. With `pageId`, it rescans that page. */
export function openCapture(
  params: { draftId?: string; pageId?: string; mode?: PageMode } = {},
): void {
  router.push({ pathname: '/capture', params });
}

export function returnToHome(): void {
  // After a scan request during onboarding, Home is not yet in the stack.
  if (router.canDismiss()) router.dismissAll();
  router.dismissTo('/');
}

/** A screen that was opened by a link may have no screen below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type DraftScreenName = 'pages' | 'review' | 'crop' | 'redact' | 'view';

/** Every screen but `review` opens on the page with `pageId`. */
export function buildDraftHref(
  draftId: string,
  screenName: DraftScreenName,
  pageId?: string,
): Href {
  return { pathname: `/draft/${draftId}/${screenName}`, params: pageId ? { pageId } : {} };
}
