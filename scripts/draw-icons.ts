// `npx tsx scripts/draw-icons.ts` redraws the committed icons and the splash image.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium';
import { root } from './lib/run';

const teal = '#006e94';

// A ring binder with index tabs, and a heart on its cover.
const binder = `
  <g fill="#a9dff5"><rect x="66" y="27" width="13" height="12" rx="3.5"/><rect x="66" y="44" width="13" height="12" rx="3.5"/></g>
  <rect x="66" y="61" width="13" height="12" rx="3.5" fill="#ffd48a"/>
  <rect x="26" y="19" width="47" height="62" rx="8" fill="#fff"/>
  <path d="M21.5 33h10M21.5 50h10M21.5 67h10" stroke="${teal}" stroke-width="7.5" stroke-linecap="round"/>
  <path d="M21.5 33h10M21.5 50h10M21.5 67h10" stroke="#a9dff5" stroke-width="4" stroke-linecap="round"/>
  <path d="M53.5 62.5c-7-5-12.5-9.8-12.5-15.8a6.9 6.9 0 0 1 12.5-4 6.9 6.9 0 0 1 12.5 4c0 6-5.5 10.8-12.5 15.8z" fill="${teal}" stroke="${teal}" stroke-linejoin="round"/>`;

/** `scale` keeps the binder inside the part that a launcher's mask leaves. */
function drawing({ corner = 0, scale = 1 }): string {
  const mark = `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${binder}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="${corner}" fill="${teal}"/>${mark}</svg>\n`;
}

const rounded = drawing({ corner: 22 });
const images: [path: string, size: number, svg: string][] = [
  ['assets/icon.png', 1024, drawing({})],
  ['assets/adaptive-icon.png', 1024, drawing({ scale: 0.7 })],
  ['assets/splash.png', 512, rounded],
  ['public/icons/touch-180.png', 180, drawing({})],
  ['public/icons/icon-192.png', 192, rounded],
  ['public/icons/icon-512.png', 512, rounded],
  ['public/icons/maskable-512.png', 512, drawing({ scale: 0.9 })],
];

writeFileSync(join(root, 'mobile/public/icons/icon.svg'), rounded);
const browser = await chromium.launch(launchOptions);
for (const [path, size, svg] of images) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${svg}`);
  await page.screenshot({ path: join(root, 'mobile', path), omitBackground: true });
}
await browser.close();
