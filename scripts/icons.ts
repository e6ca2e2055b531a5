import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Draws every icon and launch image from the mark. Needs rsvg-convert.

const MARK = readFileSync('src/assets/mark.svg', 'utf8');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Goldrung/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SCALES = { '': 1, '@2x': 2, '@3x': 3 };

function picture(body: string, viewBox = '0 0 100 100'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${MARK}</defs>${body}<use href="#rungs"/></svg>`;
}

function onGround(cornerRadius: number): string {
  return picture(
    `<clipPath id="shape"><rect width="100" height="100" rx="${cornerRadius}"/></clipPath><use href="#ground" clip-path="url(#shape)"/>`,
  );
}

function draw(svg: string, pixels: number, file: string): void {
  mkdirSync(path.dirname(file), { recursive: true });
  execFileSync('rsvg-convert', [`--width=${pixels}`, `--output=${file}`], {
    input: svg,
  });
}

const rungs = picture('');
// A launcher's mask may cut off all but a circle of 66 in the middle of 108.
const adaptiveLayer = picture('', '-30 -29 160 160');

for (const [density, scale] of Object.entries(DENSITIES)) {
  const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
  draw(onGround(18), 48 * scale, `${icon}.png`);
  draw(adaptiveLayer, 108 * scale, `${icon}_foreground.png`);
  draw(
    adaptiveLayer,
    288 * scale,
    `${ANDROID}/drawable-${density}/launch_mark.png`,
  );
}
for (const [suffix, scale] of Object.entries(SCALES)) {
  draw(rungs, 180 * scale, `${IOS}/LaunchMark.imageset/mark${suffix}.png`);
  draw(rungs, 112 * scale, `src/assets/mark${suffix}.png`);
}
// Wholly opaque, so it is written with no alpha channel, as the App Store requires.
draw(onGround(0), 1024, `${IOS}/AppIcon.appiconset/icon.png`);
