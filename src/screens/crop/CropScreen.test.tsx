import { fireEvent, screen } from '@testing-library/react-native';
import { startPendingDraft } from '../../../test/drafts/draftActions';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { getRectCorners } from '../../core/model/geometry';
import { IDENTITY_GEOMETRY, type Page } from '../../core/model/page';
import { updatePage } from '../../workflows/drafts/updatePage';

const CORNERS = getRectCorners({ x: 0.1, y: 0.2, width: 0.8, height: 0.5 });
const DETECTED_PAGE: Partial<Page> = {
  mode: 'document',
  detectedGeometry: { ...IDENTITY_GEOMETRY, corners: CORNERS },
};

async function openCrop() {
  await pressControl('Crop');
  await fireEvent(await screen.findByTestId('crop-canvas'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}

/** Recognition stays paused, since Crop needs no rendered page. */
async function launchAndOpenCrop(changes: Partial<Page>) {
  const { services, runtime, draftId, pageIds } = await startPendingDraft(['A']);
  services.recognizer.pauseRecognition();
  await updatePage(runtime, draftId, pageIds[0], () => changes);
  await renderApp(services, `/draft/${draftId}/pages`);
  await openCrop();
}

function getTopLeftHandle() {
  return screen.getByRole('button', { name: /^Top left corner/ });
}

function expectTopLeftCorner(x: number, y: number) {
  expect(getTopLeftHandle()).toHaveAccessibleName(
    `Top left corner, ${x}% from the left, ${y}% from the top`,
  );
}

describe('CropScreen', () => {
  it('shows the corners in the rotation of the page', async () => {
    await launchAndOpenCrop({ manualCorners: CORNERS, manualRotation: 90 });

    expectTopLeftCorner(30, 10);
  });

  it('moves a corner of a rotated page in the direction of the screen reader action', async () => {
    await launchAndOpenCrop({ manualCorners: CORNERS, manualRotation: 90 });

    await fireEvent(getTopLeftHandle(), 'accessibilityAction', {
      nativeEvent: { actionName: 'right' },
    });

    expectTopLeftCorner(32, 10);
  });

  it('returns to the detected corners after Reset', async () => {
    await launchAndOpenCrop(DETECTED_PAGE);
    await pressControl('Whole image');

    await pressControl('Reset');

    expectTopLeftCorner(10, 20);
  });

  it('keeps "Whole image" after Done', async () => {
    await launchAndOpenCrop(DETECTED_PAGE);
    await pressControl('Whole image');

    await pressControl('Done');

    await openCrop();
    expectTopLeftCorner(0, 0);
  });

  it('drops the change after Close', async () => {
    await launchAndOpenCrop(DETECTED_PAGE);
    await pressControl('Whole image');

    await pressControl('Close');

    await openCrop();
    expectTopLeftCorner(10, 20);
  });
});
