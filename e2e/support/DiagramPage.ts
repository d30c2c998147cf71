import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Switches } from '../../dev/browser/switches';
import type { StandIns } from './StandIns';
import { test as baseTest } from './test';

class DiagramPage {
  readonly editor: Locator;
  readonly preview: Locator;

  constructor(
    private readonly page: Page,
    private readonly standIns: StandIns,
    private readonly t: TFunction,
  ) {
    this.editor = page.getByRole('textbox', { name: t('diagram.editor.label') });
    this.preview = page.getByRole('img', {
      name: t('diagram.view.previewLabel', { description: '' }),
    });
  }

  pressButton(name: string) {
    return this.page.getByRole('button', { name }).last().click();
  }

  /** A first launch: chooses the sample vault, and opens Diagram from Home. */
  async openFromHome(switches: Partial<Switches> = { model: 'available' }) {
    await this.standIns.launchApp('/', switches);
    await this.pressButton(this.t('destinations.choose'));
    await this.standIns.chooseDirectory();
    await this.pressButton(this.t('home.diagram'));
  }

  async pickSamplePhoto() {
    await this.pressButton(this.t('capture.photoSource.choosePhoto'));
    await this.standIns.chooseSample('flowchart');
  }

  async chooseSampleNote() {
    await this.pressButton(this.t('diagram.target.label'));
    await this.page.getByRole('radio', { name: this.t('diagram.target.existingNote') }).click();
    await this.pressButton('Projects');
    await this.pressButton('Web shop');
  }
}

export const test = baseTest.extend<{ diagram: DiagramPage }>({
  diagram: ({ page, standIns, t }, provide) => provide(new DiagramPage(page, standIns, t)),
});
