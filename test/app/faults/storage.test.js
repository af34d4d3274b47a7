import { eventually } from '../../support/eventually';
import { createDevice } from '../support/device';
import { launch, signIn } from '../support/launch';
import { connectServer } from '../support/server';

const server = connectServer();

const deviceWithDraft = async () => {
  const device = createDevice(server);
  const app = await signIn(device);
  const id = await app.makeDraft();
  await app.work().sync.refresh();
  await app.work().localStore.flush();
  return { device, app, id, key: `${app.work().user.id}/reports/${id}` };
};

test('photos and crops outlive a purged cache and a moved container', async () => {
  const { device, app, id } = await deviceWithDraft();
  const [first] = app.work().drafts.get(id).photos;
  await app
    .work()
    .drafts.cropPhoto(id, first, { x: 0, y: 0, width: 900, height: 900 });
  await app.work().localStore.flush();
  device.cache.clear();
  device.container = 'file:///second';

  const updated = await launch(device);
  const { drafts, photoFiles } = updated.work();
  await Promise.all(
    drafts.get(id).photos.map(photo => photoFiles.locate(id, photo.id)),
  );
  expect(Object.values(photoFiles.getState())).toEqual(
    Array(5).fill(expect.stringContaining('file:///second/')),
  );
  await updated.generate(id);
  expect(device.documents.size).toBe(5);
});

test.each([
  ['unreadable', () => Promise.reject(new Error('SQLITE_IOERR'))],
  ['stalled', () => new Promise(() => {})],
])(
  'with a store that is %s, start-up ends and nothing is overwritten',
  async (_, getMany) => {
    const { device, id } = await deviceWithDraft();
    const before = [...device.stored];
    const fault = jest
      .spyOn(device.services.storage, 'getMany')
      .mockImplementation(getMany);

    const app = await launch(device);
    expect(app.session.getState().phase).toBe('blocked');
    expect([...device.stored]).toEqual(before);
    fault.mockRestore();
    await app.session.start();
    expect(app.work().drafts.get(id).photos).toHaveLength(5);
  },
);

test('a full store is shown, and the change is saved once there is room', async () => {
  const { device, app, id, key } = await deviceWithDraft();
  const fault = jest
    .spyOn(device.services.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  app.setAddress(id, { street: '9 New Street' });
  await eventually(() => expect(app.conditions.getState().canSave).toBe(false));
  expect(device.stored.get(key)).toContain('72 Quarry Road');

  fault.mockRestore();
  await eventually(() => expect(app.conditions.getState().canSave).toBe(true));
  expect(device.stored.get(key)).toContain('9 New Street');
});

test('a record in another format is reported, and never overwritten', async () => {
  const { device, id, key } = await deviceWithDraft();
  const foreign = JSON.stringify({ version: 0, data: { id } });
  device.stored.set(key, foreign);

  const app = await launch(device);
  expect(app.toasts).toEqual(['1 saved item could not be read']);
  app.setAddress(id);
  await app.work().localStore.flush();
  expect([...device.stored.values()]).toContain(foreign);
});
