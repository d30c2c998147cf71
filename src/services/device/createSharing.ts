import type { NoteLocation, Sharing } from '../sharing';
import { callNative } from './nativeErrors';

/** The parts of expo-sharing and expo-linking that are used. */
interface SharingApi {
  shareAsync(uri: string, options: { mimeType: string }): Promise<void>;
  canOpenURL(url: string): Promise<boolean>;
  openURL(url: string): Promise<unknown>;
}

/** plugins/withNotesAppQuery.ts declares this scheme, which `canOpenURL` requires. */
const OPEN_NOTE_URL = 'obsidian://open';

function formatNoteUrl({ vaultName, notePath }: NoteLocation): string {
  // URLSearchParams writes a space as "+", which the notes app does not decode.
  const encodeValue = (value: string): string => encodeURIComponent(value.normalize('NFC'));
  return `${OPEN_NOTE_URL}?vault=${encodeValue(vaultName)}&file=${encodeValue(notePath)}`;
}

export function createSharing(api: SharingApi): Sharing {
  return {
    shareFile: (uri, mimeType) =>
      callNative('sharingFailed', () => api.shareAsync(uri, { mimeType })),
    canOpenNote: () => api.canOpenURL(OPEN_NOTE_URL),
    async openNote(location) {
      await callNative('sharingFailed', () => api.openURL(formatNoteUrl(location)));
    },
  };
}
