export interface NoteLocation {
  bookmark: string;
  vaultName: string;
  notePath: string;
}

/** Hands content to other apps, always at the user's request. */
export interface Sharing {
  /** Shows the system's share sheet for a private file. Rejects with `sharingFailed`. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Whether an installed notes app can open a note of a vault. */
  canOpenNote(): Promise<boolean>;
  openNote(location: NoteLocation): Promise<void>;
}
