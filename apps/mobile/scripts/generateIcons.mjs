// Renders every icon and launch image of the two native projects from assets/icon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '..');
const IOS_ASSETS = 'ios/Quintet/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const BACKGROUND = /<rect id="background"[^>]*>/;

const icon = await readFile(path.join(MOBILE_DIRECTORY, 'assets/icon.svg'), 'utf8');
const logo = icon.replace(BACKGROUND, '');
const roundedIcon = icon.replace('id="background"', 'rx="24"');
// A launcher's mask may hide everything outside the central 66 of 108 dp.
const adaptiveLogo = logo.replace(/viewBox="[^"]*"/, 'viewBox="-27 -27 162 162"');
// The status bar uses only the alpha channel.
const notificationLogo = logo
  .replace(/viewBox="[^"]*"/, 'viewBox="11 11 86 86"')
  .replace(/#[0-9A-F]{6}/g, '#FFFFFF');

async function writePng(svg, sizePx, relativePath, { isOpaque = false } = {}) {
  const outputPath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  const image = sharp(
    Buffer.from(svg.replace('<svg', `<svg width="${sizePx}" height="${sizePx}"`))
  );
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
}

// App Store Connect rejects an icon that has an alpha channel.
await writePng(icon, 1024, `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, { isOpaque: true });
for (const scale of [2, 3]) {
  await writePng(logo, 160 * scale, `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  await writePng(roundedIcon, 48 * scale, `${mipmaps}/ic_launcher.png`);
  await writePng(adaptiveLogo, 108 * scale, `${mipmaps}/ic_launcher_foreground.png`);
  await writePng(notificationLogo, 24 * scale, `${drawables}/ic_notification.png`);
  await writePng(logo, 160 * scale, `${drawables}/launch_logo.png`);
}
