/** Renders the launcher icons and boot splash logos from assets/logo.svg. */
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

/** A square SVG document and its side length in dp (Android) or points (iOS). */
interface Icon {
  svg: string;
  size: number;
}

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Aim36/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const LOGO_SIZE = 1024;
const LOGO_BACKGROUND_COLOR = '#1A2151';

const LEGACY_CANVAS_SIZE = 48;
const LEGACY_LOGO_SIZE = 44;
const ADAPTIVE_CANVAS_SIZE = 108;
const ADAPTIVE_LOGO_SIZE = 72;
const ANDROID_SPLASH_CANVAS_SIZE = 288;
const SPLASH_LOGO_SIZE = 160;

/** Centers `content`, drawn in the logo's coordinates, on a transparent canvas. */
function createIcon(content: string, logoSize: number, size = logoSize): Icon {
  const offset = (size - logoSize) / 2;
  const transform = `translate(${offset} ${offset}) scale(${logoSize / LOGO_SIZE})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><g transform="${transform}">${content}</g></svg>`;
  return { svg, size };
}

function createWhiteSquare(cornerRadius = 0): string {
  return `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${cornerRadius}" fill="white"/>`;
}

function applyMask(content: string, mask: string): string {
  return `<mask id="mask">${mask}</mask><g mask="url(#mask)">${content}</g>`;
}

/** Returns a luminance mask that hides every shape in the background color. */
function createMarkMask(logoSvg: string): string {
  return logoSvg.replace(/#[0-9a-f]{6}/gi, color =>
    color.toUpperCase() === LOGO_BACKGROUND_COLOR ? 'black' : 'white',
  );
}

function renderIcon({ svg, size }: Icon, scale = 1): Sharp {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: size * scale },
    font: { loadSystemFonts: false },
  });
  return sharp(renderer.render().asPng());
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidResource(
  resourceType: 'drawable' | 'mipmap',
  resourceName: string,
  icon: Icon,
): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${resourceName}.png`,
      renderIcon(icon, scale),
    );
  }
}

async function writeAndroidIcons(logoSvg: string): Promise<void> {
  const markMask = createMarkMask(logoSvg);
  const mark = applyMask(logoSvg, markMask);
  const legacyIcons = {
    ic_launcher: applyMask(logoSvg, createWhiteSquare(LOGO_SIZE / 5)),
    ic_launcher_round: applyMask(logoSvg, createWhiteSquare(LOGO_SIZE / 2)),
  };
  const adaptiveLayers = {
    ic_launcher_foreground: mark,
    ic_launcher_monochrome: applyMask(createWhiteSquare(), markMask),
  };

  for (const [resourceName, content] of Object.entries(legacyIcons)) {
    const icon = createIcon(content, LEGACY_LOGO_SIZE, LEGACY_CANVAS_SIZE);
    await writeAndroidResource('mipmap', resourceName, icon);
  }
  for (const [resourceName, content] of Object.entries(adaptiveLayers)) {
    const icon = createIcon(content, ADAPTIVE_LOGO_SIZE, ADAPTIVE_CANVAS_SIZE);
    await writeAndroidResource('mipmap', resourceName, icon);
  }
  await writeAndroidResource(
    'drawable',
    'bootsplash_logo',
    createIcon(mark, SPLASH_LOGO_SIZE, ANDROID_SPLASH_CANVAS_SIZE),
  );
}

async function writeIosIcons(logoSvg: string): Promise<void> {
  // App Store Connect rejects an app icon that has an alpha channel.
  await writePng(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    renderIcon(createIcon(logoSvg, LOGO_SIZE)).removeAlpha(),
  );

  const mark = applyMask(logoSvg, createMarkMask(logoSvg));
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/BootSplashLogo@${scale}x.png`,
      renderIcon(createIcon(mark, SPLASH_LOGO_SIZE), scale),
    );
  }
}

const logo = await readFile(path.join(PROJECT_ROOT, 'assets/logo.svg'), 'utf8');
await writeAndroidIcons(logo);
await writeIosIcons(logo);
