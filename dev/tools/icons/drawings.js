import { readFileSync } from 'node:fs';
import path from 'node:path';
import { COLORS } from '../../../src/constants/theme.js';
import { PROJECT_ROOT } from '../projectRoot.js';

const GEOMETRY_PATH = path.join(
  PROJECT_ROOT,
  'src/assets/art/lampGeometry.json',
);
const { gridSize, strokeWidth, globe, frame, flame } = JSON.parse(
  readFileSync(GEOMETRY_PATH, 'utf8'),
);
const center = gridSize / 2;

export function createSvg(pixelSize, elements) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${gridSize} ${gridSize}">${elements.join('')}</svg>`;
}

export function drawBackground({ isCircular = false } = {}) {
  return `
    <radialGradient id="glow" cy="0.54" r="0.52">
      <stop offset="0" stop-color="${COLORS.light['lamp-ink']}" />
      <stop offset="1" stop-color="${COLORS.dark.page}" />
    </radialGradient>
    <rect width="${gridSize}" height="${gridSize}" rx="${isCircular ? center : 0}" fill="url(#glow)" />`;
}

/** Draws the lit mark, centered, at `scale` times the canvas size. */
export function drawMark({ color, flameColor = 'none', scale = 1 }) {
  const offset = center * (1 - scale);
  return `
    <g transform="translate(${offset} ${offset}) scale(${scale})">
      <path d="${flame}" fill="${flameColor}" stroke="${flameColor}" />
      <path d="${globe}${flame}" fill="${color}" fill-rule="evenodd" />
      <path d="${globe}${frame}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
    </g>`;
}

/** The Android equivalent of drawMark. */
export function createVectorDrawable({
  sizeDp,
  color,
  flameColor = '#00000000',
  scale,
}) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${gridSize}" android:viewportHeight="${gridSize}">
  <group android:pivotX="${center}" android:pivotY="${center}" android:scaleX="${scale}" android:scaleY="${scale}">
    <path android:pathData="${flame}" android:fillColor="${flameColor}" android:strokeColor="${flameColor}" android:strokeWidth="1" />
    <path android:pathData="${globe}${flame}" android:fillColor="${color}" android:fillType="evenOdd" />
    <path android:pathData="${globe}${frame}" android:strokeColor="${color}" android:strokeWidth="${strokeWidth}" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
`;
}
