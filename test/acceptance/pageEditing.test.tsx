import { fireEvent, screen } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { readPdf } from '../readers/readPdf';
import { openReview, saveAndWait } from '../support/appActions';
import { pressControl, renderApp } from '../support/renderApp';
import { readSavedPdfBytes } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

describe('acceptance check 3: page editing', () => {
  it('saves C and the new A after C is moved first, B deleted and A rescanned', async () => {
    const { services } = await startTestRuntime();
    const createScan = (text: string) => createPageFixture(services, { lines: [text] });
    await renderApp(services);
    services.camera.scans.enqueue(['Sheet A', 'Sheet B', 'Sheet C'].map(createScan));
    await pressControl('Scan');

    await fireEvent(await screen.findByRole('radio', { name: /^Page 3/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'first' },
    });
    await pressControl(/^Page 3/, 'radio');
    await pressControl('Delete');
    await screen.findByRole('radio', { name: /^Page 2/, checked: true });
    services.camera.scans.enqueue([createScan('Sheet A again')]);
    await pressControl('Rescan');
    await openReview();
    await saveAndWait();

    const { pages } = readPdf(readSavedPdfBytes(services));
    expect(pages.map(({ text }) => text)).toEqual(['Sheet C', 'Sheet A again']);
  });
});
