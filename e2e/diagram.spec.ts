import { expect } from '@playwright/test';
import { FLOWCHART_SOURCE } from '../dev/samples/documents/flowchart';
import { test } from './support/DiagramPage';

test('converts, breaks, fixes and appends a diagram', async ({ app, page, vault, diagram }) => {
  const existingText = vault.readText('Projects/Web shop.md');
  await diagram.openFromHome();
  await diagram.pickSamplePhoto();
  await expect(diagram.editor).toHaveValue(FLOWCHART_SOURCE);
  await expect(page.getByText('Check the arrows against the photo')).toBeVisible();

  await diagram.editor.fill(`${FLOWCHART_SOURCE}\n  E --> F[Notify`);
  await app.getButton('Done').click();
  await expect(page.getByText('Line 7: the label needs a closing ]')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
  await expect(diagram.preview).toContainText('Ship order');

  const fixedSource = `${FLOWCHART_SOURCE}\n  E --> F[Notify]`;
  await diagram.editor.fill(fixedSource);
  await expect(diagram.preview).toContainText('Notify');
  await app.getButton('Done').click();
  await diagram.chooseSampleNote();
  await app.getButton('Save').click();

  await expect(page).toHaveURL(/\/saved\//);
  expect(vault.readText('Projects/Web shop.md')).toContain(
    `${existingText}\n\`\`\`mermaid\n${fixedSource}\n\`\`\`\n\n![[`,
  );
});

test.describe('a diagram from scratch', () => {
  test.beforeEach(async ({ app, diagram }) => {
    await diagram.openFromHome({ model: 'unsupportedDevice' });
    await app.getButton('Start from scratch').click();
  });

  test('inserts the keys of the key row at the caret', async ({ app, page, diagram }) => {
    await diagram.editor.click();
    await app.getButton('Arrow').click();
    await page.keyboard.type('B');
    await app.getButton('Decision').click();
    await page.keyboard.type('Paid?');
    await app.getButton('Arrow with a label').click();
    await page.keyboard.type('yes');

    await expect(diagram.editor).toHaveValue('flowchart TD\n  A[Start] --> B{Paid?} -->|yes| ');
  });

  test('keeps the line with the caret in view while typing', async ({ page, diagram }) => {
    await diagram.editor.click();

    await page.keyboard.type('\nB'.repeat(28));

    await expect(page.getByText('30', { exact: true })).toBeInViewport({ ratio: 1 });
  });

  test('draws no image or link of a typed source', async ({ diagram }) => {
    await diagram.editor.fill('flowchart TD\nA@{ img: "/a.png", label: "R&D" }\nclick A "/about"');

    await expect(diagram.preview).toHaveText('R&D');
    await expect(diagram.preview.locator('image, a')).toHaveCount(0);
  });

  test('zooms the preview on a double tap', async ({ diagram }) => {
    const label = diagram.preview.getByText('Start');
    const readWidth = async () => (await label.boundingBox())?.width ?? 0;
    const initialWidth = await readWidth();

    await diagram.preview.dblclick();

    await expect.poll(async () => (await readWidth()) / initialWidth).toBeCloseTo(2.5, 1);
  });

  test('reopens from Home after a restart', async ({ app, page, standIns, diagram }) => {
    await diagram.editor.fill(FLOWCHART_SOURCE);
    await app.getButton('Done').click();
    await app.getRow('Insert into').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Orders');

    await standIns.launchApp();
    await page.getByText('Orders').click();

    await expect(diagram.editor).toHaveValue(FLOWCHART_SOURCE);
  });
});
