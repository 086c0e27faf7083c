// Draws the icons in assets/. Usage: node dev/scripts/renderIcons.js <path of Chromium>
const path = require('node:path');

const { chromium } = require('@playwright/test');

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const COLORS = { door: '#0F3D26', window: '#2F6B4A', stamp: '#EA580C', gap: '#FFFFFF' };
const MASK_COLORS = { door: '#FFF', window: '#000', stamp: '#FFF', gap: '#000' };

const drawMark = ({ door, window, stamp, gap }) => `
  <g transform="translate(-3.5 -2)">
    <rect x="24" y="16" width="42" height="66" rx="5" fill="${door}"/>
    <rect x="32" y="24" width="26" height="17" rx="2.5" fill="${window}"/>
    <circle cx="33" cy="54" r="3.2" fill="${gap}"/>
    <circle cx="65" cy="67" r="20" fill="${stamp}" stroke="${gap}" stroke-width="4"/>
    <path d="M56 67.5l6.5 6.5L74.5 61" fill="none" stroke="${gap}" stroke-width="5"
      stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const TILE = `<rect width="100" height="100" rx="24" fill="#FFF"/>${drawMark(COLORS)}`;
const SILHOUETTE = `<mask id="mark">${drawMark(MASK_COLORS)}</mask>
  <rect width="100" height="100" fill="#FFF" mask="url(#mark)"/>`;
// A launcher may crop an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_VIEW_BOX = '-32 -32 164 164';

const ICONS = {
  icon: { content: TILE, viewBox: '0 0 100 100', size: 1024 },
  'splash-icon': { content: TILE, viewBox: '0 0 100 100', size: 512 },
  'adaptive-icon': { content: drawMark(COLORS), viewBox: ADAPTIVE_VIEW_BOX, size: 1024 },
  'monochrome-icon': { content: SILHOUETTE, viewBox: ADAPTIVE_VIEW_BOX, size: 1024 },
  'notification-icon': { content: SILHOUETTE, viewBox: '10 10 80 80', size: 96 },
};

async function renderIcons(executablePath) {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const [name, { content, viewBox, size }] of Object.entries(ICONS)) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

renderIcons(process.argv[2]);
