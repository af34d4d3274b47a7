// Draws both phones' icons, launch mark and colours from core/brand.js.
import { mkdir, writeFile } from 'node:fs/promises';
import { DARK_COLORS, LIGHT_COLORS, LOGO } from '@gablewise/core/brand';
import sharp from 'sharp';

const ROOT = new URL('../../', import.meta.url);
const RES = 'android/app/src/main/res';
const ASSETS = 'ios/Gablewise/Images.xcassets';
const XMLNS = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 120;
const DARK = [{ appearance: 'luminosity', value: 'dark' }];
const { gradientStart, gradientEnd } = LIGHT_COLORS;

const save = async (path, content) => {
  const file = new URL(path, ROOT);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
};

/** The mark, filling `share` of a square, over a shape in the brand gradient. */
const drawing = ({ shape = '', share, color = '#FFFFFF' }) => {
  const side = LOGO.size / share;
  const margin = (side - LOGO.size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/>
    </linearGradient>
    <g fill="url(#brand)">${shape}</g>
    <path d="${LOGO.path}" transform="translate(${margin} ${margin})" fill="none" stroke="${color}"
      stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
};
const png = (svg, side) => sharp(Buffer.from(svg)).resize(side).png();

const SQUARE = drawing({
  shape: '<rect width="100%" height="100%"/>',
  share: 0.7,
});
const DISC = drawing({
  shape: '<circle cx="50%" cy="50%" r="50%"/>',
  share: 2 / 3,
});
const BARE = drawing({ share: 0.7, color: DARK_COLORS.accent });

const drawAndroid = async () => {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    await save(
      `${RES}/mipmap-${density}/ic_launcher.png`,
      png(DISC, 48 * scale),
    );
  }
  await save(
    `${RES}/drawable-xxxhdpi/launch_mark.png`,
    png(DISC, LAUNCH_MARK_POINTS * DENSITIES.xxxhdpi),
  );
  await save(
    `${RES}/drawable/ic_launcher_background.xml`,
    `<shape ${XMLNS}>
    <gradient android:angle="315" android:startColor="${gradientStart}" android:endColor="${gradientEnd}" />
</shape>\n`,
  );
  // A launcher shows the middle 72 of these 108 units.
  const margin = (108 - LOGO.size) / 2;
  await save(
    `${RES}/drawable/ic_launcher_foreground.xml`,
    `<vector ${XMLNS}
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:pathData="${LOGO.path}"
            android:strokeColor="#FFFFFF" android:strokeWidth="${LOGO.strokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>\n`,
  );
  const themes = { values: LIGHT_COLORS, 'values-night': DARK_COLORS };
  for (const [folder, { page, button }] of Object.entries(themes)) {
    await save(
      `${RES}/${folder}/colors.xml`,
      `<resources>
    <color name="page">${page}</color>
    <color name="button">${button}</color>
</resources>\n`,
    );
  }
};

const saveContents = (folder, contents) => {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  return save(`${ASSETS}/${folder}/Contents.json`, `${json}\n`);
};

const saveImageSet = async (folder, images) => {
  for (const { filename, image } of images) {
    await save(`${ASSETS}/${folder}/${filename}`, image);
  }
  await saveContents(folder, {
    images: images.map(({ image, ...entry }) => ({
      ...entry,
      idiom: 'universal',
    })),
  });
};

const colorEntry = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(byte => `0x${byte}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
};

const saveColorSet = (folder, token) =>
  saveContents(folder, {
    colors: [
      colorEntry(LIGHT_COLORS[token]),
      { ...colorEntry(DARK_COLORS[token]), appearances: DARK },
    ],
  });

const drawIos = async () => {
  const slot = { platform: 'ios', size: '1024x1024' };
  await saveImageSet('AppIcon.appiconset', [
    // The App Store refuses a main icon that has an alpha channel.
    { ...slot, filename: 'icon.png', image: png(SQUARE, 1024).removeAlpha() },
    {
      ...slot,
      filename: 'icon-dark.png',
      image: png(BARE, 1024),
      appearances: DARK,
    },
  ]);
  await saveImageSet(
    'LaunchMark.imageset',
    [2, 3].map(scale => ({
      filename: `mark@${scale}x.png`,
      scale: `${scale}x`,
      image: png(DISC, LAUNCH_MARK_POINTS * scale),
    })),
  );
  await saveColorSet('Page.colorset', 'page');
  await saveColorSet('AccentColor.colorset', 'button');
};

await drawAndroid();
await drawIos();
