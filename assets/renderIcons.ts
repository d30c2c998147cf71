// Renders the PNG files in this directory from mark.svg: npx tsx assets/renderIcons.ts CHROMIUM_PATH
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';

const ICON_SIDE = 1024;

/** `markScale` is the mark's share of the side. Android masks its icons to about two thirds. */
const ICONS = [
  { fileName: 'icon.png', markScale: 0.64, background: '#2563EB' },
  { fileName: 'adaptive-icon.png', markScale: 0.41, background: 'transparent' },
  { fileName: 'splash-icon.png', markScale: 0.7, background: 'transparent' },
];

async function renderIcons(executablePath: string | undefined): Promise<void> {
  const markSvg = readFileSync(join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: ICON_SIDE, height: ICON_SIDE } });
  for (const { fileName, markScale, background } of ICONS) {
    const margin = Math.round((ICON_SIDE * (1 - markScale)) / 2);
    await page.setContent(
      `<body style="margin: ${margin}px; background: ${background}">${markSvg}</body>`,
    );
    await page.screenshot({ path: join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
