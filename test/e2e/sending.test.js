import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LENDER, smtpRefusal } from '../support/samples.js';
import { phoneWithReports, server, stack } from './setUp.js';

const { mailbox } = server;
const SEND = /^Ana Ruiz.*Send( again)?$/;

const atSendSheet = async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone.tap('Send to lender');
  await phone.saveLender();
  await phone.control('button', SEND).waitFor();
  return phone;
};

test('lender validation: an invalid email blocks saving', async t => {
  const phone = await phoneWithReports(t, []);
  await phone.tap('Lenders');
  await phone.saveLender({ ...LENDER, email: 'ana@harbor' });
  await phone.sees(/^Enter a valid email/, 'New lender');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  assert.equal(
    await phone.control('textbox', 'Name').inputValue(),
    LENDER.name,
  );
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.sees('Save a lender to share reports in one tap');
});

test('a lender is added, edited and deleted', async t => {
  const phone = await phoneWithReports(t, []);
  await phone.tap('Lenders');
  await phone.saveLender();
  await phone.tap(/^Ana Ruiz.*Edit$/);
  await phone.fill({ Name: 'Ana Ruiz-Cole' });
  await phone.tap('Save');
  await phone.tap(/^Ana Ruiz-Cole/);
  await phone.tap('Delete lender');
  await phone.tap('Delete');
  await phone.sees('No lenders yet');
  assert.equal(await phone.text(/Ana Ruiz/).count(), 0);
});

test('send to lender: the share is marked sent, and one message arrives', async t => {
  const phone = await atSendSheet(t);
  await phone.control('button', SEND).dblclick();
  await phone.sees(`Sent to ${LENDER.name}`);
  await phone.tap('Send to lender');
  await phone.sees('Sent');
  assert.deepEqual(
    mailbox.messages.map(({ to }) => to.value[0].address),
    [LENDER.email],
  );

  await phone.page.setViewportSize({ width: 1200, height: 900 });
  await phone.page.goto(stack.preview.url);
  await phone.tap(/^Property report: 72 Quarry Road/);
  const link = phone.page.frameLocator('dialog iframe').getByRole('link');
  assert.equal((await fetch(await link.getAttribute('href'))).status, 200);
});

test('offline send: queued through a restart, and sent on reconnecting', async t => {
  const phone = await atSendSheet(t);
  await phone.flip('offline', true);
  await phone.tap(SEND);
  await phone.sees('Will send when online');
  await phone.tap('Send to lender');
  await phone.tap(SEND);
  await phone.tap('See sends');
  await phone.tap('Cancel send');
  await phone.tap('Close');

  await phone.restart();
  await phone.sees('Send queued');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees(/^1 send will wait on this phone/);
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.openReport();
  await phone.tap('Send to lender');
  await phone.sees('Queued', 'Will send when online', 'Cancelled');
  assert.equal(mailbox.messages.length, 0);
  await phone.flip('offline', false);
  await phone.sees('Sent');
  assert.equal(mailbox.messages.length, 1);
});

test('a refused send shows its reason, and trying again is a new share', async t => {
  const phone = await atSendSheet(t);
  mailbox.inspect = () => Promise.reject(smtpRefusal(552, 'Mailbox full'));
  await phone.tap(SEND);
  await phone.sees(`The send to ${LENDER.name} failed.`);
  await phone.tap('See sends');
  await phone.sees(/552 Mailbox full/);
  mailbox.inspect = null;
  await phone.tap('Try again');
  await phone.tap('Send to lender');
  await phone.sees('Sent', 'Failed');
  assert.equal(mailbox.messages.length, 1);
});

test('the PDF previews, and its link reaches the share sheet', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone.chooseAction('Preview PDF');
  await phone.page.getByLabel('Page 2').waitFor();
  await phone.tap('Share link');
  const pdf = await fetch(await phone.text(/^http.*\/links\//).innerText());
  assert.equal(pdf.headers.get('content-type'), 'application/pdf');
});
