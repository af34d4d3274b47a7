import { createGate, eventually } from '../../support/eventually';
import { createDevice } from '../support/device';
import { launch, newLender, signIn } from '../support/launch';
import { connectServer, replyLost, unreachable } from '../support/server';

const server = connectServer();

let device;
let app;
beforeEach(async () => {
  device = createDevice(server);
  app = await signIn(device);
});

const secondPhone = () =>
  signIn(Object.assign(createDevice(server), { email: device.email }));
const signedOut = () =>
  eventually(() => expect([app.work(), device.secret]).toEqual([null, null]));
const holdUntil = (route, gate) =>
  server.intercept(route, forward => gate.opened.then(forward));

test('a 401 signs out and keeps the drafts and queue for their owner alone', async () => {
  const [id, draftId, lender] = [
    await app.makeReport(),
    await app.makeDraft(),
    newLender(),
  ];
  await app.work().sending.downloadPreview(id);
  const authorization = `Bearer ${JSON.parse(device.secret).token}`;
  await server.fetch(`${server.url}/auth/session`, {
    method: 'DELETE',
    headers: { authorization },
  });
  app.work().sending.send(id, lender);
  app.work().generation.start(draftId);
  await signedOut();
  expect([...device.documents.keys()].join()).not.toContain('.pdf');

  const owner = device.email;
  device.email = 'someone-else@example.com';
  await app.session.signIn();
  await app.work().sync.refresh();
  expect([
    app.work().reports.all(),
    app.work().shares.all(),
    await server.mailTo(lender),
  ]).toEqual([[], [], []]);

  await app.session.signOut();
  device.email = owner;
  await app.session.signIn();
  await app.reaches(draftId, 'ready');
  await eventually(async () =>
    expect(await server.mailTo(lender)).toHaveLength(1),
  );
});

test("an old session's late reply and late 401 touch nothing", async () => {
  const id = await app.makeReport();
  const gate = createGate();
  server.intercept(/^GET \/reports$/, forward =>
    forward().then(reply => gate.opened.then(() => reply)),
  );
  holdUntil(/link$/, gate);
  server.requests = [];
  const late = Promise.allSettled([
    app.work().sync.refresh(),
    app.work().sending.createLink(id),
  ]);
  await eventually(() => expect(server.requests).toHaveLength(2));
  server.mend();

  await app.session.signOut();
  device.email = 'next-user@example.com';
  await app.session.signIn();
  gate.open();
  expect((await late)[1].reason.code).toBe('signed_out');
  expect(app.work().user.email).toBe('next-user@example.com');
  expect(app.work().reports.all()).toEqual([]);
});

test('a reinstall starts signed out although the keychain survived', async () => {
  await app.work().localStore.flush();
  device.stored.clear();
  expect(device.secret).not.toBeNull();
  app = await launch(device);
  await signedOut();
});

test('a new phone gets the reports, photos and edits, and hears of deletions', async () => {
  const id = await app.makeReport();
  const edits = {
    title: 'First choice',
    assumptions: { vacancyPct: 8 },
    budgetItems: ['repaint inside'],
  };
  app.work().library.edit(id, edits);
  await app.work().sync.refresh();

  const other = await secondPhone();
  const record = await other.reaches(id, 'ready');
  expect(record.edits).toEqual(edits);
  await other.work().photoFiles.locate(id, record.summary.coverId);
  expect(other.work().photoFiles.getState()[record.summary.coverId]).toMatch(
    /\.jpg$/,
  );

  other.work().library.remove(id);
  await other.work().sync.refresh();
  await app.work().sync.refresh();
  expect([app.work().reports.all(), device.documents.size]).toEqual([[], 0]);
});

test('no fetch overwrites an edit that has not been sent', async () => {
  const id = await app.makeReport();
  server.intercept(/^PATCH/, unreachable);
  app.work().library.edit(id, { title: 'Mine' });
  await app.work().sync.refresh();
  expect(app.work().reports.get(id)).toMatchObject({
    edits: { title: 'Mine' },
    unsentEdits: { title: 'Mine' },
  });

  server.mend();
  await eventually(async () =>
    expect((await app.work().reportsApi.fetch(id)).title).toBe('Mine'),
  );
});

test('an account deletion whose reply is lost still clears the phone', async () => {
  await app.makeReport();
  server.intercept(/account$/, replyLost);
  await expect(app.session.deleteAccount()).rejects.toThrow(
    'could not be reached',
  );

  app = await launch(device);
  await signedOut();
  await eventually(() =>
    expect([[...device.stored], device.documents.size]).toEqual([[], 0]),
  );
});

test("an edit on one phone leaves another phone's other edits alone", async () => {
  const id = await app.makeReport();
  const other = await secondPhone();
  await other.reaches(id, 'ready');
  other.work().library.edit(id, { assumptions: { monthlyRent: 4000 } });
  await other.work().sync.refresh();
  app.work().library.edit(id, { title: 'Renamed' });
  await app.work().sync.refresh();
  expect(app.work().reports.get(id).edits).toMatchObject({
    title: 'Renamed',
    assumptions: { monthlyRent: 4000 },
  });
});

test("a slow account deletion erases that account's files, not the next user's", async () => {
  await app.makeDraft();
  const [deleted, answered] = [createGate(), createGate()];
  server.intercept(/account$/, async forward => {
    const reply = await forward();
    deleted.open();
    return answered.opened.then(() => reply);
  });
  const deleting = app.session.deleteAccount();
  await deleted.opened;
  await app.session.signOut();
  device.email = 'after-deletion@example.com';
  await app.session.signIn();
  const id = await app.makeDraft();

  answered.open();
  await deleting;
  expect(app.work().drafts.get(id).photos).toHaveLength(5);
  expect([...device.documents.keys()]).toEqual(
    Array(5).fill(expect.stringContaining(id)),
  );
});
