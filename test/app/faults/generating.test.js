import { eventually } from '../../support/eventually';
import { createDevice } from '../support/device';
import { launch, signIn } from '../support/launch';
import {
  connectServer,
  neverSettles,
  replyLost,
  unreachable,
} from '../support/server';

const server = connectServer();
const UPLOAD = /^POST .*photos$/;
const ANALYZE = /analyze$/;

let device;
let app;
let id;
beforeEach(async () => {
  device = createDevice(server);
  app = await signIn(device);
  id = await app.makeDraft();
});

const photos = () => app.work().drafts.get(id).photos;
const addPhotos = async () =>
  app
    .work()
    .drafts.addPhotos(id, (await device.services.gallery.pick()).photos);
const once = fault => {
  let isSpent = false;
  return (forward, request) =>
    isSpent ? forward() : (isSpent = true) && fault(forward, request);
};
const failUploadOf = photo =>
  server.intercept(UPLOAD, async (forward, request) =>
    (await request.clone().text()).includes(photo.id)
      ? unreachable()
      : forward(),
  );

test('an empty photo file fails with its cause, and can be replaced', async () => {
  device.documents.set(
    [...device.documents.keys()].find(name => name.includes(photos()[0].id)),
    Buffer.alloc(0),
  );
  const { draft } = await app.generate(id, 'failed');
  expect(draft.errorMessage).toMatch(
    /1 photo could not be uploaded.*no longer on this phone/,
  );

  app.work().drafts.removePhoto(id, photos()[0].id);
  await addPhotos();
  await app.generate(id);
  expect(server.filesOf(id)).toHaveLength(9);
});

test('an upload that never settles is given up at its deadline and sent again', async () => {
  server.intercept(UPLOAD, once(neverSettles));
  app.work().generation.start(id);
  await eventually(() => expect(server.countOf(UPLOAD)).toBe(6), 50_000);
  await app.reaches(id, 'ready');
});

test('a photo is retried three times; Retry then sends only that one', async () => {
  failUploadOf(photos()[2]);
  await app.generate(id, 'failed');
  expect(
    photos()
      .map(photo => photo.uploadState)
      .join(),
  ).toBe('uploaded,uploaded,failed,uploaded,uploaded');
  expect(server.countOf(UPLOAD)).toBe(4 + 4);

  server.mend();
  await app.generate(id);
  expect(server.countOf(UPLOAD)).toBe(9);
});

test('going offline spends no retries', async () => {
  let drops = 0;
  server.intercept(UPLOAD, forward => {
    if (++drops > 24) return forward();
    device.setOnline(false);
    setTimeout(() => device.setOnline(true), 20);
    return unreachable();
  });
  await app.generate(id);
  expect(server.filesOf(id)).toHaveLength(5);
});

test('killed mid-upload, it resumes with one copy each; a crop replaces its original', async () => {
  server.intercept(UPLOAD, (forward, request) =>
    Promise.all([forward(), neverSettles(forward, request)]),
  );
  app.work().generation.start(id);
  await eventually(() => expect(server.filesOf(id)).toHaveLength(4));
  expect(server.countOf(UPLOAD)).toBe(4);

  server.mend();
  app = await launch(device);
  await app.reaches(id, 'ready');
  expect(server.filesOf(id)).toHaveLength(5);

  await app.work().library.load(id);
  app.setAddress(id);
  const [original] = photos();
  await app
    .work()
    .drafts.cropPhoto(id, original, { x: 0, y: 0, width: 40, height: 40 });
  server.requests = [];
  await app.generate(id);
  expect(server.countOf(UPLOAD)).toBe(1);
  await eventually(() => expect(server.filesOf(original.id)).toEqual([]));
  expect([server.filesOf(id).length, device.documents.size]).toEqual([5, 5]);
});

test('photos that were uploaded and then removed never block the 40th', async () => {
  while (photos().length < 40) await addPhotos();
  failUploadOf(photos()[39]);
  await app.generate(id, 'failed');
  photos()
    .slice(0, 3)
    .forEach(photo => app.work().drafts.removePhoto(id, photo.id));
  await addPhotos();
  expect(photos()).toHaveLength(40);

  server.mend();
  await app.generate(id);
  expect(server.filesOf(id)).toHaveLength(40);
});

test('photos that the server has let go of are uploaded again', async () => {
  server.intercept(
    ANALYZE,
    once(forward =>
      app.work().reportsApi.keepOnlyUploads(id, []).then(forward),
    ),
  );
  await app.generate(id);
  expect(server.countOf(UPLOAD)).toBe(10);
});

test('a lost analysis reply is asked for again', async () => {
  server.intercept(ANALYZE, once(replyLost));
  const { summary } = await app.generate(id);
  expect(summary.keyMetrics.estimatedValue).toBe(400000);
  expect(app.toasts).toEqual(['Your report is ready']);
});

test('a draft deleted while it is analyzed never comes back', async () => {
  await server.dev('PUT', 'model', { reply: 'slow' });
  await app.generate(id, 'analyzing');
  app.work().drafts.discard(id);
  await app.work().sync.refresh();
  expect([
    app.work().reports.all(),
    server.filesOf(id),
    device.documents.size,
  ]).toEqual([[], [], 0]);
});

test('typed money follows a corrected asking price, and never changes currency', async () => {
  await app.generate(id);
  await app.work().library.load(id);
  const typed = { vacancyPct: 8, monthlyRent: 4200 };
  app
    .work()
    .library.edit(id, { assumptions: { ...typed, purchasePrice: 437123 } });

  app.setAddress(id, { askingPrice: 399000 });
  expect((await app.generate(id)).edits.assumptions).toEqual({
    ...typed,
    purchasePrice: 399000,
  });
  app.setAddress(id, { country: 'MX' });
  expect((await app.generate(id)).edits.assumptions).toEqual({ vacancyPct: 8 });
});
