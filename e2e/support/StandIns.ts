import type { FileChooser, Page } from '@playwright/test';
import type { Switches } from '../../dev/browser/switches';
import { MODEL_ANSWERS_KEY, SCAN_REQUEST_EVENT, SWITCH_KEY_PREFIX } from '../../dev/protocol';
import { SAMPLE_PDF_NAME, type SampleId, SAMPLES } from '../../dev/samples/sampleCatalog';
import type { SampleDirectoryName } from '../../dev/samples/sampleDirectories';

/** Drives the dev entry's stand-ins. A `choose` method answers a chooser that the app has opened. */
export class StandIns {
  constructor(private readonly page: Page) {}

  /** A cold start at `path`. Records, files and earlier switches are kept. */
  async launchApp(path = '/', switches: Partial<Switches> = {}): Promise<void> {
    const separator = path.includes('?') ? '&' : '?';
    const [bundle] = await Promise.all([
      this.page.waitForResponse(/\.bundle\?/, { timeout: 0 }),
      this.page.goto(path + separator + new URLSearchParams(switches)),
    ]);
    if (bundle.status() >= 400) {
      // Chromium discards the body of a failed script, so Metro's message needs a second request.
      const body = await (await this.page.request.get(bundle.url())).text();
      throw new Error(`bundling failed: ${body.slice(0, 600)}`);
    }
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  async setSwitches(switches: Partial<Switches>): Promise<void> {
    for (const [name, value] of Object.entries(switches)) {
      await this.storeItem(SWITCH_KEY_PREFIX + name, value);
    }
  }

  /** Makes the model available. Once `answers` are used up, the samples' answers apply. */
  async queueModelAnswers(...answers: (string | null)[]): Promise<void> {
    await this.storeItem(MODEL_ANSWERS_KEY, JSON.stringify(answers));
    await this.setSwitches({ model: 'available' });
  }

  chooseDirectory(name: SampleDirectoryName = 'Personal vault'): Promise<void> {
    return this.clickChoice(name);
  }

  /** For the document scanner, the photo picker and the file picker. */
  chooseSample(sampleId: SampleId): Promise<void> {
    return this.clickChoice(SAMPLES[sampleId].title);
  }

  chooseSamplePdf(): Promise<void> {
    return this.clickChoice(SAMPLE_PDF_NAME);
  }

  async chooseComputerFiles(files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.clickChoice('From this computer');
    await (await fileChooser).setFiles(files);
  }

  cancelChooser(): Promise<void> {
    return this.clickChoice('Cancel');
  }

  /** Runs the Scan intent while the app is open. */
  async requestScan(): Promise<void> {
    await this.page.evaluate((type) => window.dispatchEvent(new Event(type)), SCAN_REQUEST_EVENT);
  }

  private clickChoice(title: string): Promise<void> {
    return this.page.locator(`.dev-chooser button[value="${title}"]`).click();
  }

  private async storeItem(key: string, value: string): Promise<void> {
    await this.page.evaluate(
      (item) => {
        localStorage.setItem(item.key, item.value);
        window.dispatchEvent(new Event('storage'));
      },
      { key, value },
    );
  }
}
