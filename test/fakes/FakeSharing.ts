import type { UriAccess } from '../../dev/node/diskAccess';
import type { Sharing } from '../../src/services/sharing';

export class FakeSharing implements Sharing {
  hasNotesApp = true;
  /** `bytes` is the content at the time of sharing. */
  readonly sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[] = [];

  constructor(private readonly uriAccess: UriAccess) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ uri, mimeType, bytes: await this.uriAccess.readUri(uri) });
  }

  async canOpenNote(): Promise<boolean> {
    return this.hasNotesApp;
  }

  async openNote(): Promise<void> {}
}
