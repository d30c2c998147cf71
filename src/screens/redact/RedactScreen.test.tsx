import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { findTextBounds } from '../../../test/fixtures/createPageFixture';
import { createEpcPayload, IBAN } from '../../../test/redaction/createRecognitionFixture';
import { dragBox, openRedactView, scribbleOver } from '../../../test/redaction/redactViewActions';
import { startRedactionTest } from '../../../test/redaction/startRedactionTest';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { updateDraftEdits } from '../../workflows/drafts/draftLifecycle';
import { rotatePage } from '../../workflows/drafts/editPages';

const NAME_PAGE = { lines: ['Maria Weber'] };
const RECT = { x: 0.1, y: 0.5, width: 0.5, height: 0.1 };
const UNCONFIRMED_MESSAGE = /would still be readable/;

type RedactionTest = Awaited<ReturnType<typeof startRedactionTest>>;

function openPageEditor({ services, draftId }: RedactionTest) {
  return renderApp(services, `/draft/${draftId}/pages`);
}

async function launchRedactView(pages: Parameters<typeof startRedactionTest>[0] = [NAME_PAGE]) {
  const context = await startRedactionTest(pages);
  await openPageEditor(context);
  await openRedactView();
  return context;
}

async function redactLine(text: RegExp) {
  await pressControl('Lines');
  await pressControl(text, 'checkbox');
  await pressControl('Black out 1 line');
  await screen.findByText('Redaction 1');
}

describe('RedactScreen', () => {
  it('asks for a longer scribble after one that covers half of the box', async () => {
    await launchRedactView();
    await dragBox(RECT);

    await scribbleOver({ ...RECT, width: RECT.width / 2 });

    expect(await screen.findByText(/Scribble across the whole box/)).toBeOnTheScreen();
    expect(screen.queryByText('Redaction 1')).toBeNull();
  });

  it.each([
    ['Done', () => pressControl('Done')],
    ['Close', () => pressControl('Close')],
    ['the system back action', () => act(() => router.back())],
    ['Next page', () => pressControl('Next page')],
  ])('asks about an unconfirmed box on %s', async (_, leavePage) => {
    await launchRedactView([NAME_PAGE, {}]);
    await dragBox(RECT);

    await leavePage();

    expect(await screen.findByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('returns to the Page editor after the unconfirmed box is removed', async () => {
    await launchRedactView();
    await dragBox(RECT);
    await pressControl('Done');

    await pressControl('Remove box');

    expect(await screen.findByRole('radio', { name: 'Page 1' })).toBeOnTheScreen();
  });

  it('confirms the box from the question about it', async () => {
    const { fixtures } = await launchRedactView();
    await dragBox(findTextBounds(fixtures[0], 'Weber'));
    await pressControl('Done');

    await pressControl('Black out');

    expect(await screen.findByText('Page 1 · 1 word removed')).toBeOnTheScreen();
  });

  it('lists a redacted line again after Undo', async () => {
    await launchRedactView();
    await redactLine(/^Maria Weber/);

    await pressControl('Undo redaction 1');

    await pressControl('Lines');
    expect(await screen.findByRole('checkbox', { name: /^Maria Weber/ })).toBeOnTheScreen();
  });

  it('offers the payment code after the suggested IBAN is blacked out', async () => {
    await launchRedactView([{ lines: [`IBAN ${IBAN}`], qrPayloads: [createEpcPayload()] }]);
    await pressControl('Suggestions: 1');
    await pressControl(`Black out ${IBAN}`);

    await pressControl(/^Still visible in 1 other place/);
    await pressControl('Black out QR code');

    expect(await screen.findByText('Page 1 · QR code')).toBeOnTheScreen();
  });

  it('names the edits that a redaction has reset', async () => {
    const context = await startRedactionTest([NAME_PAGE]);
    await updateDraftEdits(context.runtime, context.draftId, {
      title: 'Letter to Weber',
      properties: { payee: 'Maria' },
    });
    await openPageEditor(context);
    await openRedactView();

    await redactLine(/^Maria Weber/);

    expect(await screen.findByText(/^Reset .*: title, payee$/)).toBeOnTheScreen();
  });

  it('offers no canvas while the preview predates a rotation', async () => {
    const context = await startRedactionTest([NAME_PAGE]);
    context.services.recognizer.pauseRecognition();
    await openPageEditor(context);
    await pressControl('Rotate');

    await pressControl('Redact');

    expect(await screen.findByText('Preparing page 1…')).toBeOnTheScreen();
    expect(screen.queryByTestId('zoomable-view')).toBeNull();
  });

  it('offers the canvas once a failed QR reading is retried', async () => {
    const context = await startRedactionTest([NAME_PAGE]);
    context.services.recognizer.isQrReadingFailing = true;
    await rotatePage(context.runtime, context.draftId, context.pageIds[0]);
    await openPageEditor(context);
    await pressControl('Redact');
    await screen.findByText(/couldn’t be checked for QR codes/);
    context.services.recognizer.isQrReadingFailing = false;

    await pressControl('Try again');

    expect(await screen.findByTestId('zoomable-view')).toBeOnTheScreen();
  });
});
