import fc from 'fast-check';
import { resolveSystemLink } from './systemLinks';

describe('resolveSystemLink', () => {
  it.each([
    'scannotes://scan',
    'scannotes://scan/',
    'scannotes:///scan',
    'ScanNotes://Scan',
    'scannotes://scan?draftId=abc&pageId=def#top',
  ])('resolves %s to Capture on a new Draft', (link) => {
    expect(resolveSystemLink(link)).toMatch(/^\/capture\?requestId=\w+$/);
  });

  it('resolves scannotes://expo-sharing to the incoming share', () => {
    expect(resolveSystemLink('scannotes://expo-sharing')).toMatch(/^\/incoming-share\?/);
  });

  it('gives each link its own requestId', () => {
    expect(resolveSystemLink('scannotes://scan')).not.toBe(resolveSystemLink('scannotes://scan'));
  });

  it.each([
    '',
    'scannotes:///',
    'scannotes://scanner',
    'scannotes://scan/../settings',
    'scannotes://capture?draftId=abc',
    'scannotes://draft/abc/review',
    'scannotes://%E0%A4%A',
    'scannotes://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
    '/settings',
    'file:///private/pages/abc/source.jpg',
    'content://scan',
  ])('resolves "%s" to Home', (link) => {
    expect(resolveSystemLink(link)).toBe('/');
  });

  it('resolves any link to one of three routes, with no parameter but requestId', () => {
    const prefixes = ['', 'scannotes://', 'scannotes://scan', 'scannotes://expo-sharing?'];
    fc.assert(
      fc.property(fc.constantFrom(...prefixes), fc.string(), (prefix, suffix) => {
        expect(resolveSystemLink(prefix + suffix)).toMatch(
          /^\/((capture|incoming-share)\?requestId=[a-z0-9]+)?$/,
        );
      }),
      { seed: 1 },
    );
  });
});
