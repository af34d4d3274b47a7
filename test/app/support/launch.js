import { randomUUID } from 'node:crypto';
import { propertySchema } from '@gablewise/core/property';
import { createStores } from '../../../src/stores/createStores';
import { formFromProperty } from '../../../src/utils/addressForm';
import { statusOf } from '../../../src/utils/reportRecord';
import { eventually } from '../../support/eventually';
import { ADDRESS, LENDER } from '../../support/samples';

const running = new Map();
afterEach(() => running.forEach(stop => stop()));

/** Starts the app's state without its screens, killing any earlier run on the device. */
export const launch = async device => {
  running.get(device)?.();
  const toasts = [];
  const stores = createStores(device.services, (type, title) =>
    toasts.push(title),
  );
  running.set(device, stores.start());
  await eventually(() =>
    expect(stores.session.getState().phase).not.toBe('starting'),
  );

  const app = {
    ...stores,
    toasts,
    work: () => stores.session.getState().workspace,

    setAddress: (id, changes) => {
      const property = propertySchema.parse({ ...ADDRESS, ...changes });
      app
        .work()
        .drafts.saveAddress(id, formFromProperty(property, 'sqft'), property);
    },
    makeDraft: async () => {
      const id = randomUUID();
      app.setAddress(id);
      await app
        .work()
        .drafts.addPhotos(id, (await device.services.gallery.pick()).photos);
      await app.work().localStore.flush();
      return id;
    },
    reaches: async (id, status) => {
      await eventually(() =>
        expect(statusOf(app.work().reports.get(id))).toBe(status),
      );
      return app.work().reports.get(id);
    },
    generate: (id, status = 'ready') => {
      app.work().generation.start(id);
      return app.reaches(id, status);
    },
    makeReport: async () => (await app.generate(await app.makeDraft())).id,
  };
  return app;
};

export const signIn = async device => {
  const app = await launch(device);
  await app.session.signIn();
  return app;
};

export const newLender = () => ({
  ...LENDER,
  id: randomUUID(),
  email: `${randomUUID()}@harbor.example`,
});
