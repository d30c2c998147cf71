import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  DIAGRAM_ID,
  DIAGRAM_SOURCE,
  startDiagramTest,
} from '../../../test/diagram/startDiagramTest';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { MAX_SOURCE_LENGTH } from '../../core/diagram/flowchart';

function findEditor() {
  return screen.findByLabelText('Diagram text');
}

async function openStoredDiagram(destinationNotePath: string | null = null) {
  const { services } = await startDiagramTest({
    diagramSource: DIAGRAM_SOURCE,
    destinationNotePath,
  });
  await renderApp(services, `/diagram?diagramId=${DIAGRAM_ID}`);
  return services;
}

async function startPendingAppend() {
  const { vaultStore } = await openStoredDiagram('Projects/Web shop.md');
  vaultStore.beforeCall = ({ method }) =>
    method === 'appendToFile' ? new Promise(() => {}) : undefined;
  await findEditor();
  await pressControl('Save');
  await screen.findByText('Adding to your note…');
}

describe('DiagramScreen', () => {
  it('says before any photo that conversion needs a supported device', async () => {
    await renderApp((await startTestRuntime()).services, '/diagram');

    expect(
      await screen.findByText('Diagram conversion needs a supported device'),
    ).toBeOnTheScreen();
  });

  it('offers the conversion once the model is switched on', async () => {
    const { services, runtime } = await startTestRuntime();
    services.recognizer.languageModelStatus = 'available';
    await runtime.stores.settings.updateSetting('isLanguageModelEnabled', false);
    await renderApp(services, '/diagram');

    await pressControl('Switch it on');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it("opens the editor with the photo's labels when the conversion is cancelled", async () => {
    const { services } = await startTestRuntime();
    let resolveAnswer = (_answer: string) => {};
    services.recognizer.queueModelAnswers(new Promise((resolve) => (resolveAnswer = resolve)));
    services.pickers.photos.enqueue([createPageFixture(services, { lines: ['Pay'] })]);
    await renderApp(services, '/diagram');
    await pressControl('Choose a photo');
    await screen.findByText('Working out the arrows…');

    await pressControl('Cancel');
    resolveAnswer(DIAGRAM_SOURCE);

    expect(await findEditor()).toHaveDisplayValue('flowchart TD\n  A[Pay]');
  });

  it('stores nothing after an untouched diagram is left', async () => {
    const { services } = await startTestRuntime();
    await renderApp(services, '/diagram');
    await pressControl('Start from scratch');
    await findEditor();

    await pressControl('Back');

    await waitFor(() =>
      expect([...services.recordStorage.records.keys()].join()).not.toContain('diagramDraft'),
    );
  });

  it('names the invalid line', async () => {
    await openStoredDiagram();

    await fireEvent.changeText(await findEditor(), `${DIAGRAM_SOURCE}\n  B --> C[Notify`);

    expect(await screen.findByText('Line 3: the label needs a closing ]')).toBeOnTheScreen();
  });

  it('keeps the last valid preview while the source is invalid', async () => {
    await openStoredDiagram();
    const layout = { width: 360, height: 300 };
    await fireEvent(await screen.findByTestId('zoomable-view'), 'layout', {
      nativeEvent: { layout },
    });
    const preview = await screen.findByLabelText('Preview of the diagram: Pay leads to Ship');

    await fireEvent.changeText(await findEditor(), `${DIAGRAM_SOURCE}\n  B --> C[Notify`);

    await screen.findByText(/^Line 3/);
    expect(preview).toBeOnTheScreen();
  });

  it('keeps the source and states the limit when a longer text is pasted', async () => {
    await openStoredDiagram();

    await fireEvent.changeText(await findEditor(), 'a'.repeat(MAX_SOURCE_LENGTH + 1));

    expect(
      await screen.findByText(/up to 100 boxes, 150 arrows and 10,000 characters/),
    ).toBeOnTheScreen();
    expect(await findEditor()).toHaveDisplayValue(DIAGRAM_SOURCE);
  });

  it('offers no Cancel once the append to a note has started', async () => {
    await startPendingAppend();

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('can be left while an append is pending', async () => {
    await startPendingAppend();

    await pressControl('Back');

    expect(await screen.findByText('Saving…')).toBeOnTheScreen();
  });

  it('saves on retry after the Destination is reconnected', async () => {
    const { vaultStore } = await openStoredDiagram();
    await findEditor();
    vaultStore.isAccessLost = true;
    await pressControl('Save');

    await pressControl(/Reconnect folder/);
    await screen.findByText('The folder is connected.');
    await pressControl('Try again');

    await screen.findByRole('button', { name: 'Done' });
    expect(vaultStore.readText('Inbox/2025-03-04 Diagram.md')).toContain(DIAGRAM_SOURCE);
  });
});
