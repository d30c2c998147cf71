import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findPageEditor } from '../../../test/support/findPageEditor';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { startImportTest } from '../../../test/support/startImportTest';
import type { InputFile } from '../../services/inputFile';

async function startHomeTest() {
  const context = await startImportTest();
  const { services } = context;
  await renderApp(services);
  async function importFromHome(files: InputFile[]) {
    services.pickers.files.enqueue(files);
    await pressControl('Import');
    await pressControl(/Files/);
  }
  return { ...context, importFromHome };
}

async function enterPassword(password: string) {
  await fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressControl('Unlock');
}

describe('useImportFlow', () => {
  it('stays on Home with a message when two PDFs are separate documents', async () => {
    const { createPdf, importFromHome, readAllPageTexts } = await startHomeTest();

    await importFromHome([createPdf('A'), createPdf('B')]);
    await pressControl(/Separate documents/);

    expect(await screen.findByText('2 documents were imported.')).toBeOnTheScreen();
    expect(await readAllPageTexts()).toEqual([['A'], ['B']]);
  });

  it('leaves no Draft and no cache copy when the grouping question is closed', async () => {
    const { services, createPdf, importFromHome, readAllPageTexts } = await startHomeTest();
    await importFromHome([createPdf('A'), createPdf('B')]);
    await screen.findByText('One document or several?');

    await pressControl('Close');

    await waitFor(() => expect(screen.queryByText('One document or several?')).toBeNull());
    expect(await readAllPageTexts()).toEqual([]);
    expect(services.fileStorage.listCacheCopies()).toEqual([]);
  });

  it('asks again after an incorrect password, and imports with the correct one', async () => {
    const { createPdf, importFromHome, readAllPageTexts } = await startHomeTest();
    await importFromHome([createPdf('A', 'secret')]);

    await enterPassword('wrong');
    await screen.findByText('That isn’t the password. Try again.');
    await enterPassword('secret');

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['A']]);
  });

  it('imports the other files when a locked PDF is skipped', async () => {
    const { createImage, createPdf, importFromHome, readAllPageTexts } = await startHomeTest();
    await importFromHome([createPdf('A', 'secret'), createImage('B')]);

    await pressControl('Skip this file');

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['B']]);
  });

  it('names an unreadable file before it opens the Page editor', async () => {
    const { createImage, createTruncatedImage, importFromHome } = await startHomeTest();

    await importFromHome([createTruncatedImage('A.jpg'), createImage('B')]);
    await screen.findByText(/“A.jpg” can’t be read/);
    await pressControl('Continue');

    expect(await findPageEditor()).toBeOnTheScreen();
  });

  it('keeps page 1 when Cancel is pressed during page 2', async () => {
    const { services, createImage, createPdf, importFromHome, readAllPageTexts } =
      await startHomeTest();
    let finishPage: () => void;
    jest
      .spyOn(services.pdfRasterizer, 'renderPage')
      .mockReturnValue(new Promise((resolve) => (finishPage = resolve)));
    await importFromHome([createImage('A'), createPdf('B'), createImage('C')]);
    await screen.findByText('Page 2 of 3');

    await pressControl('Cancel');
    await act(() => finishPage());

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['A']]);
  });
});
