import sharp from 'sharp';
import { COLORS } from '../../../src/constants/theme.js';
import {
  createSvg,
  createVectorDrawable,
  drawBackground,
  drawMark,
} from './drawings.js';

const ICON_COLORS = { color: COLORS.light.lamp, flameColor: COLORS.light.card };
// A launcher shows the central 72 dp of a 108 dp adaptive icon.
const ICON_MARK_SCALE = 0.72;
const ADAPTIVE_ICON_LAYOUT = { sizeDp: 108, scale: 0.48 };
// Android 12 masks the 288 dp launch icon with a 192 dp circle.
const LAUNCH_MARK_LAYOUT = { sizeDp: 288, scale: 0.4 };
const IOS_LAUNCH_MARK_POINTS = 116;
const DARK_APPEARANCE = {
  appearances: [{ appearance: 'luminosity', value: 'dark' }],
};

/** Returns file contents by path, relative to the res directory. */
export async function createAndroidAssets() {
  const iconMark = drawMark({ ...ICON_COLORS, scale: ICON_MARK_SCALE });
  return {
    'mipmap-xxxhdpi/ic_launcher.png': await renderPng(192, [
      drawBackground({ isCircular: true }),
      iconMark,
    ]),
    'mipmap-xxxhdpi/ic_launcher_background.png': await renderPng(432, [
      drawBackground(),
    ]),
    'drawable/ic_launcher_foreground.xml': createVectorDrawable({
      ...ADAPTIVE_ICON_LAYOUT,
      ...ICON_COLORS,
    }),
    'drawable/ic_launcher_monochrome.xml': createVectorDrawable({
      ...ADAPTIVE_ICON_LAYOUT,
      color: '#000000',
    }),
    'drawable/launch_mark.xml': createVectorDrawable({
      ...LAUNCH_MARK_LAYOUT,
      color: '@color/lamp',
    }),
    'values/colors.xml': createColorResources(COLORS.light),
    'values-night/colors.xml': createColorResources(COLORS.dark),
  };
}

/** Returns file contents by path, relative to the asset catalog. */
export async function createIosAssets() {
  const iconMark = drawMark({ ...ICON_COLORS, scale: ICON_MARK_SCALE });
  const icon = await renderPng(1024, [drawBackground(), iconMark]);
  const iconSlot = { platform: 'ios', size: '1024x1024' };
  return {
    // The App Store rejects a default icon with an alpha channel.
    'AppIcon.appiconset/light.png': await sharp(icon).removeAlpha().toBuffer(),
    'AppIcon.appiconset/dark.png': await renderPng(1024, [iconMark]),
    'AppIcon.appiconset/Contents.json': createContentsJson('images', [
      { ...iconSlot, filename: 'light.png' },
      { ...iconSlot, filename: 'dark.png', ...DARK_APPEARANCE },
    ]),
    'LaunchMark.imageset/light@2x.png': await renderLaunchMark(COLORS.light, 2),
    'LaunchMark.imageset/light@3x.png': await renderLaunchMark(COLORS.light, 3),
    'LaunchMark.imageset/dark@2x.png': await renderLaunchMark(COLORS.dark, 2),
    'LaunchMark.imageset/dark@3x.png': await renderLaunchMark(COLORS.dark, 3),
    'LaunchMark.imageset/Contents.json': createContentsJson(
      'images',
      ['2x', '3x'].flatMap(scale => [
        { scale, filename: `light@${scale}.png` },
        { scale, filename: `dark@${scale}.png`, ...DARK_APPEARANCE },
      ]),
    ),
    'LaunchBackground.colorset/Contents.json': createContentsJson('colors', [
      { color: createCatalogColor(COLORS.light.page) },
      { color: createCatalogColor(COLORS.dark.page), ...DARK_APPEARANCE },
    ]),
  };
}

function renderPng(pixelSize, elements) {
  return sharp(Buffer.from(createSvg(pixelSize, elements)))
    .png()
    .toBuffer();
}

function renderLaunchMark(colors, pixelRatio) {
  return renderPng(IOS_LAUNCH_MARK_POINTS * pixelRatio, [
    drawMark({ color: colors.lamp }),
  ]);
}

function createColorResources(colors) {
  const elements = ['action', 'lamp', 'page'].map(
    name => `  <color name="${name}">${colors[name]}</color>\n`,
  );
  return `<resources>\n${elements.join('')}</resources>\n`;
}

function createContentsJson(assetType, variants) {
  const contents = {
    [assetType]: variants.map(variant => ({ idiom: 'universal', ...variant })),
    info: { author: 'xcode', version: 1 },
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

function createCatalogColor(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w{2}/g)
    .map(byte => `0x${byte.toUpperCase()}`);
  return {
    'color-space': 'srgb',
    components: { red, green, blue, alpha: '1.000' },
  };
}
