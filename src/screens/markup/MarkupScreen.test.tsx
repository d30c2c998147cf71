import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { containsRedStroke, listWorkEntries } from '../../../test/markup/startMarkupTest';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

/** The portrait photo covers about x 300..700 of this view. */
const VIEW_SIZE = { width: 1000, height: 600 };

async function openEditor() {
  const { services } = await startTestRuntime();
  services.pickers.photos.enqueue([createPageFixture(services)]);
  await renderApp(services, '/markup');
  await pressControl('Choose a photo');
  const canvas = await screen.findByRole('img', { name: 'Photo without strokes' });
  await fireEvent(canvas, 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  return services;
}

/** Moves one finger along the view's horizontal center line. */
async function dragThrough(...xCoordinates: number[]) {
  const points = xCoordinates.map((x) => ({ x, y: VIEW_SIZE.height / 2 }));
  await act(async () => {
    const gesture = createGestureController('stroke-gesture');
    gesture.begin(points[0]);
    gesture.activate(points[0]);
    points.forEach((point) => gesture.update(point));
    gesture.end();
  });
}

describe('MarkupScreen', () => {
  it('shares the photo with the drawn stroke', async () => {
    const { sharing } = await openEditor();
    await pressControl('Extra thick', 'radio');
    await dragThrough(400, 500, 600);
    await screen.findByLabelText('Photo with 1 stroke');

    await pressControl('Share');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    expect(containsRedStroke(sharing.sharedFiles[0].bytes)).toBe(true);
  });

  it('draws only the parts of a drag that are on the photo', async () => {
    await openEditor();

    await dragThrough(100, 200, 400, 800, 900, 600, 200, 100);

    expect(await screen.findByLabelText('Photo with 2 strokes')).toBeOnTheScreen();
  });

  it('can still undo a stroke after going back from Review', async () => {
    await openEditor();
    await dragThrough(400, 600);
    await pressControl('Keep');
    await pressControl('Back');

    await pressControl('Undo');

    expect(await screen.findByLabelText('Photo without strokes')).toBeOnTheScreen();
  });

  it('reads the text of a kept photo again from Review after a failed recognition', async () => {
    const { recognizer } = await openEditor();
    recognizer.isTextRecognitionFailing = true;
    await pressControl('Keep');
    await screen.findByText(/^The photo’s text couldn’t be read/);
    recognizer.pauseRecognition();

    await pressControl(/Try again/);

    expect(await screen.findByText('Reading the text…')).toBeOnTheScreen();
  });

  it('leaves nothing behind when it is closed without a stroke', async () => {
    const services = await openEditor();

    await pressControl('Close');

    await waitFor(() => expect(listWorkEntries(services)).toEqual([]));
  });
});
