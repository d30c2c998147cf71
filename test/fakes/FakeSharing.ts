import type { UriAccess } from '../../dev/node/diskAccess';
import { AppError } from '../../src/core/model/appError';
import type { NoteLocation, Sharing } from '../../src/services/sharing';

export class FakeSharing implements Sharing {
  isSharingFailing = false;
  hasNotesApp = true;
  /** `bytes` is the content at the time of sharing. */
  readonly sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[] = [];
  readonly openedNotes: NoteLocation[] = [];

  constructor(private readonly uriAccess: UriAccess) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    if (this.isSharingFailing) throw new AppError('sharingFailed', 'isSharingFailing is true');
    this.sharedFiles.push({ uri, mimeType, bytes: await this.uriAccess.readUri(uri) });
  }

  async canOpenNote(): Promise<boolean> {
    return this.hasNotesApp;
  }

  async openNote(location: NoteLocation): Promise<void> {
    this.openedNotes.push(location);
  }
}
