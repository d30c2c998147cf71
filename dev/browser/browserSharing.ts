import { AppError } from '../../src/core/model/appError';
import type { Sharing } from '../../src/services/sharing';
import { VAULTS_DIRECTORY } from '../protocol';
import { getProfileFileUrl } from './serverClient';
import { readSwitch } from './switches';

/** Opens files and notes in a new tab. */
export const browserSharing: Sharing = {
  async shareFile(uri, mimeType) {
    const response = await fetch(uri);
    if (!response.ok) throw new AppError('sharingFailed', `uri "${uri}" cannot be read`);
    // The tab gets a copy, because the app may remove the file as soon as this resolves.
    const copy = new Blob([await response.blob()], { type: mimeType });
    window.open(URL.createObjectURL(copy));
  },
  canOpenNote: async () => readSwitch('notesApp') === 'installed',
  async openNote({ bookmark, notePath }) {
    window.open(getProfileFileUrl(`${VAULTS_DIRECTORY}/${bookmark}/${notePath}`));
  },
};
