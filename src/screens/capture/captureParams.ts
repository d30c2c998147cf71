import type { PageMode } from '../../core/model/page';

/** The route's parameters. See `openCapture`. */
export type CaptureParams = {
  draftId?: string;
  pageId?: string;
  mode?: PageMode;
  /** Set by a scan request from the system. */
  requestId?: string;
};

/** True for "Add pages" before the user has chosen a mode. */
export function shouldOfferModeFirst({ draftId, pageId, mode }: CaptureParams): boolean {
  return draftId !== undefined && pageId === undefined && mode === undefined;
}
