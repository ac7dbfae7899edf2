import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from '@/test/e2e/support/browser';

const ASSETS = join(__dirname, '../../assets');

const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
const [, tile, tileColor, bird] = /(<rect [^>]*fill="(#\w+)"\/>)(.+)<\/svg>/s.exec(mark) ?? [];
if (!bird) throw new Error('mark.svg must be one rectangle, the tile, followed by the bird.');

const square = (attributes: string) => `<rect width="120" height="120" ${attributes}/>`;
/** The bird stands a little below and left of the tile's middle. */
const centred = (shapes: string, scale: number) =>
  `<g transform="translate(60 60) scale(${scale}) translate(-58 -67)">${shapes}</g>`;
/** Android tints these by their alpha alone, so what has the tile's colour, such as the eye, is cut out. */
function silhouette(scale: number) {
  const stencil = bird?.replace(/#\w{6}/g, (color) => (color === tileColor ? 'black' : 'white')) ?? '';
  return `<mask id="bird">${centred(stencil, scale)}</mask>${square('fill="white" mask="url(#bird)"')}`;
}

/** A launcher may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.62;

const IMAGES = [
  { name: 'icon', size: 1024, shapes: square(`fill="${tileColor}"`) + centred(bird, 0.92) },
  { name: 'adaptive-icon', size: 1024, shapes: centred(bird, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: 1024, shapes: silhouette(ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, shapes: silhouette(1.15) },
  { name: 'splash', size: 512, shapes: tile + centred(bird, 0.92) },
];

async function drawImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, shapes } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="0 0 120 120">${shapes}</svg>`,
    );
    await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawImages();
