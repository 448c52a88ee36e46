import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { load } from 'cheerio';
import sharp, { type Sharp } from 'sharp';

// npx tsx scripts/build-icons.ts: makes the phones' icons from app/public/icon.svg, which must be
// one rect (the ground) and one path (the mark) on a 108-unit square.
const APP = join(import.meta.dirname, '../app');
const RES = join(APP, 'android/app/src/main/res');
const IOS_ICON = 'ios/TyphoonFloodMonitor/Images.xcassets/AppIcon.appiconset/icon-1024.png';
const SIDE = 108;
/** For Android 7, which has no adaptive icons. */
const LAUNCHER_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const svg = readFileSync(join(APP, 'public/icon.svg'));
const $ = load(svg, { xml: true });
const ground = $('rect').attr('fill');
const mark = $('path').attr('d');
if (!ground || !mark) throw new Error('icon.svg must hold a filled rect and a path');

const drawn = (px: number): Sharp => sharp(svg, { density: (72 * px) / SIDE }).resize(px, px);

const writeResource = (path: string, xml: string): void =>
  writeFileSync(join(RES, path), `<!-- Made by scripts/build-icons.ts. -->\n${xml}\n`);

const whiteMark = (sizeDp: number, scale: number): string => `\
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${SIDE}" android:viewportHeight="${SIDE}">
    <group android:pivotX="${SIDE / 2}" android:pivotY="${SIDE / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${mark}" />
    </group>
</vector>`;

// A launcher shows only the middle two thirds of an adaptive icon; the status bar has little room.
writeResource('drawable/ic_launcher_foreground.xml', whiteMark(SIDE, 0.8));
writeResource('drawable/ic_stat_alert.xml', whiteMark(24, 1.55));
writeResource(
  'values/ic_launcher_background.xml',
  `<resources>\n    <color name="ic_launcher_background">${ground}</color>\n</resources>`,
);
for (const [density, px] of Object.entries(LAUNCHER_PX)) {
  await drawn(px).toFile(join(RES, `mipmap-${density}/ic_launcher.png`));
}
// Apple rounds the corners itself, and refuses an icon with an alpha channel.
await drawn(1024).flatten({ background: ground }).toFile(join(APP, IOS_ICON));
