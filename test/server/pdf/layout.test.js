import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { MARGINS } from '../../../server/sharing/pdf/pageFrame.js';
import { paginate } from '../../../server/sharing/pdf/pagination.js';
import { renderPdf } from '../../../server/sharing/pdf/renderPdf.js';
import { readPdf } from './readPdf.js';
import {
  BAREST,
  IN_RUPIAH,
  longest,
  photosOf,
  snapshotOf,
} from './snapshots.js';

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
  Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top);

for (const [name, snapshot] of Object.entries({
  'a full report': snapshotOf(),
  'the barest report': snapshotOf(BAREST),
  'the longest prose': snapshotOf(longest('Worn façade in Łódź, '), IN_RUPIAH),
  'unbroken words': snapshotOf(longest('W'), IN_RUPIAH, 'W'.repeat(100)),
})) {
  test(`${name}: no clipped or overlapping text, and no near-empty page`, async () => {
    for (const { runs, width, height } of (await readPdf(snapshot)).pages) {
      const outside = ({ left, right, top, bottom }) =>
        left < MARGINS.side - 1 ||
        right > width - MARGINS.side + 1 ||
        top < 10 ||
        bottom > height - 10;
      assert.deepEqual(runs.filter(outside), []);
      assert.deepEqual(
        runs.filter(run =>
          runs.some(other => other !== run && overlap(run, other)),
        ),
        [],
      );
      assert.ok(
        runs.some(
          ({ bottom }) =>
            bottom > height / 3 && bottom < height - MARGINS.bottom,
        ),
      );
    }
  });
}

test('40 photos of pure noise stay under 5 MB, and each is read once', async () => {
  const noise = edge => {
    const bytes = createHash('shake256', {
      outputLength: edge * edge,
    }).digest();
    return sharp(bytes, { raw: { width: edge, height: edge, channels: 1 } })
      .threshold()
      .jpeg({ quality: 95 })
      .toBuffer();
  };
  const [cover, other] = await Promise.all([noise(1600), noise(640)]);
  const photos = photosOf(40);
  const asked = [];
  const pdf = await renderPdf(snapshotOf({ photos }), async id =>
    asked.push(id) === 1 ? cover : other,
  );
  assert.ok(pdf.length < 5_000_000, `${pdf.length} bytes`);
  assert.deepEqual(
    asked,
    photos.map(({ id }) => id),
  );
});

const PAGE = { pageHeight: 600, continuedHeight: 20 };

test('pages hold every part once, in order and within their height', () => {
  const anyPart = fc.record({
    height: fc.integer({ min: 1, max: 580 }),
    gap: fc.nat(30),
    opensSection: fc.boolean(),
  });
  const holds = parts => {
    const placed = paginate(parts, PAGE).flat();
    assert.deepEqual(
      placed.map(({ part }) => part),
      parts,
    );
    assert.ok(
      placed.every(
        ({ part, y }) => y >= 0 && y + part.height <= PAGE.pageHeight,
      ),
    );
  };
  fc.assert(fc.property(fc.array(anyPart), holds), { seed: 5 });
});

test('a last row takes others with it rather than stand alone', () => {
  const rows = Array.from({ length: 13 }, (_, index) => ({
    height: 50,
    gap: 0,
    opensSection: index === 0,
  }));
  assert.deepEqual(
    paginate(rows, PAGE).map(page => page.length),
    [8, 5],
  );
});
