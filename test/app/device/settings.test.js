import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../../../src/services/device/settings';

const COMMAND = require.resolve('../../../src/services/device/settingsCommand');
const SETTINGS = {
  serverUrl: 'https://api.gablewise.test',
  googleWebClientId: '12-web.apps.googleusercontent.com',
  googleIosClientId: '12-ios.apps.googleusercontent.com',
};

const build = (platform, changes) => {
  const folder = mkdtempSync(join(tmpdir(), 'gablewise-settings-'));
  const appJson = join(folder, 'app.json');
  writeFileSync(
    appJson,
    JSON.stringify({ settings: { ...SETTINGS, ...changes } }),
  );
  const result = spawnSync(process.execPath, [COMMAND, platform, appJson], {
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  return result;
};

test('a closing slash is dropped from the address', () => {
  const serverUrl = `${SETTINGS.serverUrl}/`;
  expect(readSettings({ ...SETTINGS, serverUrl }, 'ios')).toEqual(SETTINGS);
});

test.each([
  'http://api.gablewise.test',
  'api.gablewise.test',
  'https://',
  '',
  undefined,
])('the address %p is refused', serverUrl => {
  expect(() => readSettings({ ...SETTINGS, serverUrl }, 'android')).toThrow(
    'serverUrl must be an https:// address',
  );
});

test("Xcode is given the iOS client id reversed, as Google's URL scheme", () => {
  expect(build('ios')).toMatchObject({
    status: 0,
    stdout: 'com.googleusercontent.apps.12-ios',
  });
});

test('only iOS needs the iOS client id', () => {
  expect(build('android', { googleIosClientId: '' }).status).toBe(0);
  expect(build('ios', { googleIosClientId: '' }).status).toBe(1);
});

test('a build stops and names every wrong setting', () => {
  expect(
    build('android', { serverUrl: 'http://a.test', googleWebClientId: '' }),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: .*serverUrl.*googleWebClientId/),
  });
});
