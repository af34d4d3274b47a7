import { DeviceEventEmitter } from 'react-native';
import { native } from './phone';
import { createConnection } from '../../../src/services/device/connection';

const WIFI = { type: 'wifi', isConnected: true };
const AIRPLANE = { type: 'none', isConnected: false };

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const networkIs = state =>
  native.RNCNetInfo.getCurrentState.mockResolvedValue(state);
const networkBecomes = state => {
  networkIs(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  return wait();
};

const listen = async () => {
  const connection = createConnection('https://gablewise.test');
  const heard = [];
  const stop = connection.subscribe(online => heard.push(online));
  await wait();
  return { connection, heard, stop };
};

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
  networkIs(WIFI);
});

test('probes our own server and no other, also on Android', async () => {
  networkIs({ ...WIFI, isInternetReachable: true });
  await listen();
  const probes = fetch.mock.calls.map(
    ([url, { method }]) => `${method} ${url}`,
  );
  expect([...new Set(probes)]).toEqual(['HEAD https://gablewise.test/health']);
});

test('is online while the probe has not answered', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  expect((await listen()).heard).toEqual([true]);
});

test('follows airplane mode until unsubscribed', async () => {
  const { heard, stop } = await listen();
  await networkBecomes(AIRPLANE);
  await networkBecomes(WIFI);
  stop();
  await networkBecomes(AIRPLANE);
  expect(heard).toEqual([true, false, true]);
});

test("is offline behind a hotel's sign-in page, and recovers by itself", async () => {
  fetch.mockResolvedValue({ status: 200 });
  const { heard } = await listen();
  expect(heard.at(-1)).toBe(false);
  fetch.mockResolvedValue({ status: 204 });
  await wait(5000);
  expect(heard.at(-1)).toBe(true);
});

test('is online when Android doubts a network that reaches our server', async () => {
  const { heard } = await listen();
  await networkBecomes({ ...WIFI, isInternetReachable: false });
  expect(heard.at(-1)).toBe(true);
});

test('refresh finds a change that iOS missed in the background', async () => {
  const { connection, heard } = await listen();
  networkIs(AIRPLANE);
  await connection.refresh();
  expect(heard).toEqual([true, false]);
});
