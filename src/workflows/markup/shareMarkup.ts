import { formatLocalDate } from '../../core/model/localDate';
import type { Markup, Stroke } from '../../core/model/markup';
import { formatFileName } from '../../core/vault/formatFileName';
import type { Sharing } from '../../services/sharing';
import type { Runtime } from '../runtime';
import { SHARE_DIRECTORY } from '../storage/storagePaths';
import { exportMarkup } from './exportMarkup';

export async function shareMarkup(
  { services, stores, i18n }: Runtime,
  sharing: Sharing,
  markup: Markup,
  strokes: Stroke[],
): Promise<void> {
  const fileName = formatFileName(stores.settings.getSettings().fileNamePattern, {
    title: i18n.t('common.untitled.markup'),
    date: formatLocalDate(new Date(markup.createdAt)),
  });
  const path = `${SHARE_DIRECTORY}/${fileName}.jpg`;
  await services.fileStorage.removeEntry(SHARE_DIRECTORY);
  await exportMarkup(services, markup, strokes, path);
  await sharing.shareFile(services.fileStorage.getUri(path), 'image/jpeg');
}
