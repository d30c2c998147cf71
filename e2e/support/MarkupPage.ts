import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { decode } from 'jpeg-js';
import { FLOWCHART_PAGE } from '../../dev/samples/documents/flowchart';
import { fitSize, type Point } from '../../src/core/model/geometry';
import { spacing } from '../../src/theme/metrics';
import type { AppPage } from './AppPage';
import { getBounds, pinchOut } from './gestures';
import type { StandIns } from './StandIns';
import { test as baseTest } from './test';

/** Drives Markup with the flowchart sample. Points are normalized to the unzoomed photo. */
class MarkupPage {
  readonly canvas: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: AppPage,
    private readonly standIns: StandIns,
    private readonly t: TFunction,
  ) {
    this.canvas = page.getByTestId('markup-canvas');
  }

  /** From a first launch to the start view. */
  async openStartView() {
    await this.app.completeOnboarding();
    await this.app.getButton(this.t('home.markUpPhoto')).click();
  }

  async pickSamplePhoto() {
    await this.app.getButton(this.t('capture.photoSource.choosePhoto')).click();
    await this.standIns.chooseSample('flowchart');
  }

  /** A tool, a color or a width. */
  selectOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** The mouse button stays down. */
  async startStroke(...points: Point[]) {
    for (const [index, { x, y }] of (await this.mapToViewport(points)).entries()) {
      await this.page.mouse.move(x, y);
      if (index === 0) await this.page.mouse.down();
    }
  }

  async drawStroke(...points: Point[]) {
    await this.startStroke(...points);
    await this.page.mouse.up();
  }

  /** Spreads two fingers around `focus`. */
  async zoomIn(focus: Point) {
    const [center] = await this.mapToViewport([focus]);
    await pinchOut(this.page, center, 20, 110);
  }

  async readDisplayedColor(point: Point) {
    const [{ x, y }] = await this.mapToViewport([point]);
    const clip = { x, y, width: 1, height: 1 };
    const { data } = decode(await this.page.screenshot({ clip, type: 'jpeg', quality: 100 }));
    return [...data.subarray(0, 3)];
  }

  private async mapToViewport(points: Point[]): Promise<Point[]> {
    const box = await getBounds(this.canvas);
    const photoSize = fitSize(FLOWCHART_PAGE.size, {
      width: box.width - 2 * spacing.md,
      height: box.height - 2 * spacing.md,
    });
    return points.map(({ x, y }) => ({
      x: box.x + box.width / 2 + (x - 0.5) * photoSize.width,
      y: box.y + box.height / 2 + (y - 0.5) * photoSize.height,
    }));
  }
}

export const test = baseTest.extend<{ markup: MarkupPage }>({
  markup: ({ page, app, standIns, t }, provide) => provide(new MarkupPage(page, app, standIns, t)),
});
