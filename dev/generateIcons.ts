// Draws the app's mark, a lit doorway under a beam, into the PNG files in assets/.
import path from 'node:path';

import sharp from 'sharp';

import { exitWithError } from '../server/src/StartupError';
import { brandColors } from '../src/theme/colors';

const [startColor, middleColor, endColor] = brandColors.gradient;

const BACKGROUND = `
  <linearGradient id="sky" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop offset="0" stop-color="${startColor}"/>
    <stop offset="0.6" stop-color="${middleColor}"/>
    <stop offset="1" stop-color="${endColor}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#sky)"/>`;

function drawMark(scale: number, doorColor: string = brandColors.litWindow): string {
  return `
    <linearGradient id="light" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${brandColors.white}" stop-opacity="0.5"/>
      <stop offset="1" stop-color="${brandColors.white}" stop-opacity="0"/>
    </linearGradient>
    <g transform="scale(${scale})">
      <rect x="-270" y="-300" width="540" height="84" rx="42" fill="${brandColors.white}"/>
      <path d="M-150 230V-128q0-40 40-40h220q40 0 40 40V230z" fill="${doorColor}"/>
      <path d="M-150 230h300l120 130h-540z" fill="url(#light)"/>
    </g>`;
}

/** Android masks an adaptive icon down to its middle two thirds. */
const ADAPTIVE_ICON_SCALE = 0.66;

const IMAGES = {
  'icon.png': BACKGROUND + drawMark(1),
  'adaptive-background.png': BACKGROUND,
  'adaptive-foreground.png': drawMark(ADAPTIVE_ICON_SCALE),
  'adaptive-monochrome.png': drawMark(ADAPTIVE_ICON_SCALE, brandColors.white),
  'splash.png': drawMark(1),
};

async function main(): Promise<void> {
  for (const [fileName, content] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(__dirname, '../assets', fileName));
  }
}

main().catch(exitWithError);
