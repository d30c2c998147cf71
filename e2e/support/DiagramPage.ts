import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Switches } from '../../dev/browser/switches';
import type { AppPage } from './AppPage';
import type { StandIns } from './StandIns';
import { test as baseTest } from './test';

class DiagramPage {
  readonly editor: Locator;
  readonly preview: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: AppPage,
    private readonly standIns: StandIns,
    private readonly t: TFunction,
  ) {
    this.editor = page.getByRole('textbox', { name: t('diagram.editor.label') });
    this.preview = page.getByRole('img', {
      name: t('diagram.view.previewLabel', { description: '' }),
    });
  }

  /** A first launch: chooses the sample vault, and opens Diagram from Home. */
  async openFromHome(switches: Partial<Switches> = { model: 'available' }) {
    await this.app.completeOnboarding('Personal vault', switches);
    await this.app.getButton(this.t('home.diagram')).click();
  }

  async pickSamplePhoto() {
    await this.app.getButton(this.t('capture.photoSource.choosePhoto')).click();
    await this.standIns.chooseSample('flowchart');
  }

  async chooseSampleNote() {
    await this.app.getRow(this.t('diagram.target.label')).click();
    await this.page.getByRole('radio', { name: this.t('diagram.target.existingNote') }).click();
    await this.app.getRow('Projects').click();
    await this.app.getRow('Web shop').click();
  }
}

export const test = baseTest.extend<{ diagram: DiagramPage }>({
  diagram: ({ page, app, standIns, t }, provide) =>
    provide(new DiagramPage(page, app, standIns, t)),
});
