import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { Text } from 'react-native';
import { plainImage } from '../../support/samples';

const createFiles = (device, server) => {
  const { documents, cache } = device;
  return {
    keep: async (uri, name) => documents.set(name, cache.get(uri)),
    discard: async uri => cache.delete(uri),
    uriOf: name => `${device.container}/${name}`,
    size: async name => documents.get(name)?.length ?? 0,
    formPart: name => new Blob([documents.get(name)]),
    remove: async name =>
      documents.forEach(
        (_, key) => key.startsWith(name) && documents.delete(key),
      ),
    download: async (url, headers, name) => {
      const response = await server.fetch(url, { headers });
      if (!response.ok) throw new Error('The download did not finish.');
      documents.set(name, Buffer.from(await response.arrayBuffer()));
    },
  };
};

/** A phone in memory: its disk, which outlives the app, and the services on it. */
export const createDevice = server => {
  const device = {
    stored: new Map(),
    documents: new Map(),
    cache: new Map(),
    secret: null,
    container: 'file:///first',
    email: `${randomUUID()}@example.com`,
    isOnline: true,
  };
  const { stored, cache } = device;

  const takePicture = async (size = { width: 4000, height: 3000 }) => {
    const uri = `file:///cache/${randomUUID()}`;
    cache.set(uri, await plainImage(64, 48).jpeg().toBuffer());
    return { uri, ...size };
  };

  const CameraView = ({ ref, onReady }) => {
    useImperativeHandle(ref, () => ({ capture: takePicture }));
    useEffect(() => onReady(), [onReady]);
    return null;
  };

  device.services = {
    serverUrl: server.url,
    region: 'US',
    now: () => new Date(server.now),
    setColorScheme: jest.fn(),
    storage: {
      getAllKeys: async () => [...stored.keys()],
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, stored.get(key) ?? null])),
      setMany: async entries =>
        Object.entries(entries).forEach(entry => stored.set(...entry)),
      removeMany: async keys => keys.forEach(key => stored.delete(key)),
    },
    keychain: {
      read: async () => device.secret,
      write: async secret => (device.secret = secret),
      clear: async () => (device.secret = null),
    },
    googleSignIn: {
      signIn: async () =>
        (await server.dev('POST', 'id-token', { email: device.email })).idToken,
      signOut: async () => {},
    },
    connection: {
      subscribe: listener => {
        device.setOnline = isOnline => listener((device.isOnline = isOnline));
        listener(device.isOnline);
        return () => {};
      },
      refresh: () => {},
    },
    permissions: { request: async () => true, openSettings: jest.fn() },
    gallery: {
      pick: async () => ({
        photos: await Promise.all(
          Array.from({ length: 5 }, () => takePicture()),
        ),
        unreadable: 0,
      }),
    },
    imageEditor: { render: jest.fn((uri, { size }) => takePicture(size)) },
    files: createFiles(device, server),
    shareSheet: { shareLink: jest.fn() },
    PdfView: ({ uri }) => <Text>{uri}</Text>,
    CameraView,
  };
  return device;
};
