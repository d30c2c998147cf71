import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Switches } from '../../dev/browser/switches';
import type { SampleId } from '../../dev/samples/sampleCatalog';
import type { SampleDirectoryName } from '../../dev/samples/sampleDirectories';
import type { StandIns } from './StandIns';

/** The steps of the main flow, in the language of the test's project. */
export class AppPage {
  constructor(
    private readonly page: Page,
    private readonly standIns: StandIns,
    private readonly t: TFunction,
  ) {}

  /** A string must equal the accessible name. Screens lower in the stack are hidden. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The button of a sentence token or a property, whose name is "<label>: <value>". */
  getValueButton(label: string): Locator {
    return this.getButton(new RegExp(`^${label}: `));
  }

  /** A row, card or banner, whose name has more text than `text`. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text }).last();
  }

  /** A page's cell in the Page editor. Without `details`, it matches once the page is read. */
  getPageCell(pageNumber: number, ...details: string[]): Locator {
    const name = [this.t('common.pageNumber', { pageNumber }), ...details].join(', ');
    return this.page.getByRole('radio', { name, exact: true });
  }

  async closeSheet(): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t('common.close'), exact: true })
      .click();
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async completeOnboarding(
    directoryName?: SampleDirectoryName,
    switches?: Partial<Switches>,
  ): Promise<void> {
    await this.standIns.launchApp('/', switches);
    await this.getButton(this.t('destinations.choose')).click();
    await this.standIns.chooseDirectory(directoryName);
    await this.getButton(this.t('home.scan')).waitFor();
  }

  /** From Home to the Page editor. */
  async scanSample(sampleId: SampleId): Promise<void> {
    await this.getButton(this.t('home.scan')).click();
    await this.standIns.chooseSample(sampleId);
    await this.getButton(this.t('common.next')).waitFor();
  }

  /** From a first launch to the Page editor, without a Destination. */
  async launchAndScanSample(sampleId: SampleId, switches?: Partial<Switches>): Promise<void> {
    await this.standIns.launchApp('/capture', switches);
    await this.standIns.chooseSample(sampleId);
    await this.getButton(this.t('common.next')).waitFor();
  }

  /** From the Page editor to Review, with every page read. */
  async openReview(): Promise<void> {
    await this.getButton(this.t('common.next')).click();
    await this.page
      .getByText(new RegExp(`^${this.t('review.summary.searchable')}`))
      .waitFor({ timeout: 0 });
  }

  async chooseTemplate(name: string): Promise<void> {
    await this.getButton(
      new RegExp(`^${this.t('review.template.none')}|^${this.t('review.template.title')}`),
    ).click();
    await this.page.getByRole('radio', { name }).click();
    await this.getButton(this.t('review.template.button', { name })).waitFor();
  }

  async saveDraft(): Promise<void> {
    await this.getButton(this.t('common.save')).click();
    await this.getButton(this.t('review.saved.scanAnother')).waitFor();
  }

  /** From Home back to Home. */
  async fileSample(sampleId: SampleId, templateName?: string): Promise<void> {
    await this.scanSample(sampleId);
    await this.openReview();
    if (templateName) await this.chooseTemplate(templateName);
    await this.saveDraft();
    await this.getButton(this.t('common.done')).click();
  }
}
