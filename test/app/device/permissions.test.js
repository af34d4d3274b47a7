import { native, runOn } from './phone';
import { permissions } from '../../../src/services/device/permissions';

const { request, openSettings } = native.RNPermissions;

test.each([
  ['ios', 'camera', 'granted', true, 'CAMERA'],
  ['ios', 'camera', 'blocked', false, 'CAMERA'],
  ['ios', 'camera', 'unavailable', false, 'CAMERA'],
  ['ios', 'gallery', 'granted', true, 'PHOTO_LIBRARY'],
  ['ios', 'gallery', 'limited', true, 'PHOTO_LIBRARY'],
  ['ios', 'gallery', 'blocked', false, 'PHOTO_LIBRARY'],
  ['android', 'camera', 'granted', true, 'CAMERA'],
  ['android', 'camera', 'denied', false, 'CAMERA'],
  ['android', 'camera', 'blocked', false, 'CAMERA'],
])(
  '%s: the %s, when %s, is usable: %s',
  async (os, feature, reply, usable, name) => {
    runOn(os);
    request.mockResolvedValue(reply);
    expect(await permissions.request(feature)).toBe(usable);
    expect(request).toHaveBeenCalledWith(`${os}.permission.${name}`);
  },
);

test("Android's gallery is usable without asking", async () => {
  runOn('android');
  expect(await permissions.request('gallery')).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test("Settings opens on the app's own page", async () => {
  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
