import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { ADDRESS, jpegs, keysOf, plainImage } from '../../support/samples.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { call, upload, uploadAll, analyze, generate } = await server.signIn();
const forty = await jpegs(40, 64, 48);
const noisy = await sharp(randomBytes(300 * 300 * 3), {
  raw: { width: 300, height: 300, channels: 3 },
})
  .jpeg()
  .toBuffer();
const huge = await plainImage(8000, 6400).jpeg({ quality: 1 }).toBuffer();

const storeAndFetch = async bytes => {
  const [id, photoId] = [randomUUID(), randomUUID()];
  await upload(id, bytes, photoId);
  return sharp((await call('GET', `/reports/${id}/photos/${photoId}`)).body);
};

test('a photo is stored upright with no metadata', async () => {
  const redOnTheLeft = await plainImage(200, 200, 'red')
    .extend({ right: 200, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 36/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const stored = await storeAndFetch(redOnTheLeft);
  const { width, height, exif, icc, orientation } = await stored.metadata();
  assert.deepEqual(
    [width, height, exif, icc, orientation],
    [200, 400, undefined, undefined, undefined],
  );
  const [red, , blue] = await stored.raw().toBuffer();
  assert.ok(red > 200 && blue < 50, 'the red side is now on top');
});

test('a large PNG becomes a JPEG of 2,048 px', async () => {
  const stored = await storeAndFetch(
    await plainImage(4000, 3000).png().toBuffer(),
  );
  const { format, width, height } = await stored.metadata();
  assert.deepEqual([format, width, height], ['jpeg', 2048, 1536]);
});

for (const [what, bytes, status, cause] of [
  ['text', Buffer.from('hello'), 415, /not a JPEG/],
  ['an empty file', Buffer.alloc(0), 415, /not a JPEG/],
  [
    'an SVG',
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    415,
    /not a JPEG/,
  ],
  ['half an image', noisy.subarray(0, noisy.length / 2), 422, /incomplete/],
  [
    'a file over 10 MB',
    Buffer.concat([noisy, Buffer.alloc(10 * 1024 ** 2)]),
    413,
    /10 MB/,
  ],
  ['an image over 50 megapixels', huge, 413, /50 megapixels/],
]) {
  test(`${what} is refused with its cause, and nothing is lost`, async () => {
    const id = randomUUID();
    await upload(id, noisy);
    const refusal = await upload(id, bytes);
    assert.equal(refusal.status, status);
    assert.match(refusal.body.error.message, cause);
    assert.equal((await server.filesOf(id)).length, 1);
  });
}

test('a body with no photo, or a bad photo id, is a 400', async () => {
  const route = `/reports/${randomUUID()}/photos`;
  assert.equal((await call('POST', route, { photo: 'x' })).status, 400);
  assert.equal((await call('POST', route, new FormData())).status, 400);
  assert.equal((await upload(randomUUID(), noisy, '../photo')).status, 400);
});

test('a repeated upload stores one copy', async () => {
  const [id, photoId] = [randomUUID(), randomUUID()];
  const replies = await Promise.all(
    [photoId, photoId, photoId.toUpperCase()].map(same =>
      upload(id, noisy, same),
    ),
  );
  assert.deepEqual(
    replies.map(({ body }) => body.remoteKey),
    Array(3).fill(`${id}/${photoId}`),
  );
  assert.equal((await server.filesOf(id)).length, 1);
});

test('a 41st photo is refused until a removed one makes room', async () => {
  const id = randomUUID();
  const keys = (await uploadAll(id, [...forty, noisy])).filter(Boolean);
  assert.equal(keys.length, 40);
  assert.match((await upload(id, noisy)).body.error.message, /at most 40/);

  await call('PUT', `/reports/${id}/photos`, {
    photoIds: keys.slice(1).map(key => key.split('/')[1]),
  });
  assert.equal((await upload(id, noisy)).status, 200);
  assert.equal((await server.filesOf(id)).length, 40);
});

test('a crop replaces its original in a report of 40 photos', async () => {
  const report = await generate(ADDRESS, forty);
  const [crop] = await uploadAll(report.id, [noisy]);
  const { body } = await analyze(report.id, ADDRESS, [
    crop,
    ...keysOf(report).slice(1),
  ]);
  assert.equal(body.photos[0].remoteKey, crop);
  assert.equal((await server.filesOf(report.id)).length, 40);
  assert.deepEqual(await server.filesOf(report.photos[0].id), []);
});
