import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { startStack } from '../support/stack.js';
import { tourHardCases } from './hardCases.js';
import { tour } from './tour.js';

const SETTLE_MS = 450;

const { values: options } = parseArgs({
  options: {
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'text-scale': { type: 'string', default: '1' },
  },
});
const viewport = {
  width: Number(options.width),
  height: Number(options.height),
};
const textScale = Number(options['text-scale']);
const folder = `screenshots/${viewport.width}x${viewport.height}${textScale === 1 ? '' : '-large-text'}`;

// A browser has no system text size, so each text is enlarged where it stands.
const enlargeText = scale =>
  document
    .querySelectorAll(
      ':is([dir], span):not([data-enlarged], [aria-hidden], [role=img] *)',
    )
    .forEach(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.enlarged = true;
      Object.assign(element.style, {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      });
    });

const photograph = async colorScheme => {
  const stack = await startStack();
  let count = 0;
  try {
    for (const walk of [tour, tourHardCases]) {
      const phone = await stack.openPhone({
        viewport,
        colorScheme,
        deviceScaleFactor: 2,
      });
      await walk(phone, stack.server, async name => {
        if (textScale !== 1) await phone.page.evaluate(enlargeText, textScale);
        await phone.page.waitForTimeout(SETTLE_MS);
        const number = String(++count).padStart(2, '0');
        await phone.page.screenshot({
          path: `${folder}/${colorScheme}/${number}-${name.toLowerCase().replaceAll(' ', '-')}.png`,
        });
      });
      new Set(phone.consoleLines).forEach(line => console.warn(line));
    }
  } finally {
    await stack.close();
  }
  console.log(`${count} screens in ${folder}/${colorScheme}`);
};

await rm(folder, { recursive: true, force: true });
for (const theme of options.theme) await photograph(theme);
