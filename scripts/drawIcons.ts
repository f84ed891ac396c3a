// Redraws the app's icons: the river, and a dot for each level. Run with `npx tsx`.
import {chromium} from '@playwright/test';
import {launchOptions} from '../e2e/chromium';
import {LEVEL_SWATCHES, PALETTES} from '../src/frontend/lib/theme';

const DOTS = [
  {level: 'normal', x: 23, y: 33, r: 7.5},
  {level: 'crowded', x: 52, y: 31, r: 14},
  {level: 'busy', x: 75, y: 73, r: 10.5},
  {level: 'quiet', x: 26, y: 75, r: 6},
] as const;

function drawing(share: number, ground: string, plain = false) {
  const margin = (100 / share - 100) / 2;
  const ink = (color: string) => (plain ? '#FFFFFF' : color);
  return `<body style="margin:0;background:${ground}">
    <svg viewBox="${-margin} ${-margin} ${100 / share} ${100 / share}" style="display:block">
      <path d="M13 51C28 49 33 63 47 62S66 46 87 47" fill="none" stroke="${ink(PALETTES.dark.accent)}" stroke-width="8" stroke-linecap="round"/>
      ${DOTS.map(({level, x, y, r}) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${ink(LEVEL_SWATCHES[level].fill)}"/>`).join('')}
    </svg>`;
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({viewport: {width: 1024, height: 1024}});
for (const [name, html] of Object.entries({
  icon: drawing(0.88, PALETTES.dark.background),
  // Android crops an adaptive icon to its middle two thirds.
  mark: drawing(0.62, 'none'),
  'mark-plain': drawing(0.62, 'none', true),
})) {
  await page.setContent(html);
  await page.screenshot({
    path: `src/frontend/assets/${name}.png`,
    omitBackground: true,
  });
}
await browser.close();
