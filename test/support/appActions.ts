import { fireEvent, screen } from '@testing-library/react-native';
import type { InputFile } from '../../src/services/inputFile';
import type { FakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from './renderApp';

/** Launches the app, scans `pages` from Home and continues to Review. */
export async function scanAndOpenReview(services: FakeServices, pages: InputFile[]) {
  await renderApp(services);
  services.camera.scans.enqueue(pages);
  await pressControl('Scan');
  await openReview();
}

/** Continues from the Page editor, and waits until every page has been read. */
export async function openReview() {
  await pressControl('Next');
  await screen.findByText(/^Searchable/);
}

export async function chooseTemplate(name: string) {
  await pressControl(/^(No template|Template: )/);
  await pressControl(new RegExp(name), 'radio');
  await screen.findByRole('button', { name: `Template: ${name}` });
}

/** Opens the sheet of the sentence token or property `label`, types `text` and confirms. */
export async function enterValue(label: string, text: string) {
  await pressControl(new RegExp(`^${label}: `));
  // A date's calendar has the same label, and follows the field.
  const [field] = await screen.findAllByLabelText(label);
  await fireEvent.changeText(field, text);
  await pressControl('Done');
}

export async function saveAndWait() {
  await pressControl('Save');
  await screen.findByText(/^Filed in /);
}
