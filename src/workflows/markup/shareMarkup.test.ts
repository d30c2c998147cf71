import {
  containsRedStroke,
  RED_STROKE,
  startMarkupTest,
} from '../../../test/markup/startMarkupTest';
import { shareMarkup } from './shareMarkup';

describe('shareMarkup', () => {
  it('shares a temporary JPEG with the strokes, named by fileNamePattern', async () => {
    const { services, runtime, markup } = await startMarkupTest();
    const datedMarkup = { ...markup, createdAt: new Date(2025, 2, 4, 12).toISOString() };

    await shareMarkup(runtime, services.sharing, datedMarkup, [RED_STROKE]);

    const [{ uri, mimeType, bytes }] = services.sharing.sharedFiles;
    expect(uri).toBe(services.fileStorage.getUri('temporary/share/2025-03-04 Photo.jpg'));
    expect(mimeType).toBe('image/jpeg');
    expect(containsRedStroke(bytes)).toBe(true);
  });
});
