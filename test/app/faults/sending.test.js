import { eventually } from '../../support/eventually';
import { createDevice } from '../support/device';
import { launch, newLender, signIn } from '../support/launch';
import { connectServer, replyLost, unreachable } from '../support/server';

const server = connectServer();
const SHARE = /^POST .*share$/;

let device;
let app;
let id;
let lender;
beforeEach(async () => {
  device = createDevice(server);
  app = await signIn(device);
  id = await app.makeReport();
  lender = newLender();
});

const sharesBecome = (...statuses) =>
  eventually(() =>
    expect(
      app
        .work()
        .shares.all()
        .map(share => share.status),
    ).toEqual(statuses),
  );

test('lost replies and a restart still make one e-mail', async () => {
  server.intercept(SHARE, replyLost);
  app.work().sending.send(id, lender);
  await eventually(() => expect(server.countOf(SHARE)).toBe(2));

  server.mend();
  app = await launch(device);
  await sharesBecome('sent');
  expect(await server.mailTo(lender)).toHaveLength(1);
  app.work().sending.send(id, lender);
  await sharesBecome('sent', 'sent');
  expect(await server.mailTo(lender)).toHaveLength(2);
});

test('a queued send keeps the recipient and figures of the tap', async () => {
  const { library, lenders, sending } = app.work();
  server.intercept(SHARE, unreachable);
  library.edit(id, { assumptions: { monthlyRent: 3000 } });
  sending.send(id, lender);

  lenders.put({ ...lender, email: 'other@harbor.example' });
  library.edit(id, { title: 'Later', assumptions: { monthlyRent: 9000 } });
  app.setAddress(id, { sqft: 2400 });
  await app.generate(id, 'analyzing');
  server.mend();
  await app.reaches(id, 'ready');
  await sharesBecome('sent');

  const [{ text }] = await server.mailTo(lender);
  expect(text).toMatch(/1,600 sq ft[^]*\$3,000/);
  expect(text).not.toMatch(/Later|9,000/);
});

test('a queued send fails rather than carry figures from another phone', async () => {
  device.setOnline(false);
  const { summary } = app.work().reports.get(id);
  app.work().reports.change(id, {
    summary: { ...summary, analyzedAt: '2027-01-01T00:00:00.000Z' },
  });
  app.work().sending.send(id, lender);
  device.setOnline(true);
  await sharesBecome('failed');
  expect(app.work().shares.all()[0].errorMessage).toMatch(/analyzed again/);
  expect(await server.mailTo(lender)).toEqual([]);
});

test('a send cancelled after its request left is cancelled on the server', async () => {
  server.intercept(SHARE, unreachable);
  app.work().sending.send(id, lender);
  await eventually(() => expect(server.countOf(SHARE)).toBe(1));
  const [share] = app.work().shares.all();
  app.work().sending.cancel(share.id);
  server.mend();
  await sharesBecome('cancelled');
  expect(await app.work().sharesApi.send(share)).toMatchObject({
    status: 'cancelled',
  });
});

test('a report deleted offline takes its queued send along, and stays deleted', async () => {
  device.setOnline(false);
  app.work().sending.send(id, lender);
  app.work().library.remove(id);
  await app.work().localStore.flush();

  app = await launch(device);
  server.intercept(/^DELETE/, unreachable);
  device.setOnline(true);
  await app.work().sync.refresh();
  expect(app.work().reports.all()).toEqual([]);

  server.mend();
  await eventually(() => expect(app.work().deletions.all()).toEqual([]));
  expect([server.filesOf(id), await server.mailTo(lender)]).toEqual([[], []]);
});
