import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TABS } from '../screens/tour.js';
import { createGate } from '../support/eventually.js';
import { ADDRESS, jpegs, plainImage } from '../support/samples.js';
import { phoneWithReports, photos, server } from './setUp.js';

const newUser = t => phoneWithReports(t, []);
const canGenerate = phone => phone.control('button', 'Generate').isEnabled();
const savedReport = async ({ caller }) =>
  (await caller.call('GET', '/reports')).body.reports[0];

const draftWith = async (t, files) => {
  const phone = await newUser(t);
  await phone.startReport();
  await phone.addFiles(files);
  return phone;
};

test('empty list: a new user is offered a new report', async t => {
  const phone = await newUser(t);
  await phone.sees('No reports yet');
  assert.ok(await phone.control('button', 'New report').isVisible());
});

test('address required: a blank street shows an inline error and stays', async t => {
  const phone = await newUser(t);
  await phone.tap('New report');
  await phone.fill({ City: 'Millbrook', 'Postal code': '00372' });
  await phone.tap('Next');
  await phone.sees('Enter the street address.');
  assert.equal(await phone.text('Add photos').count(), 0);
});

test('typing is saved as it goes, offline too, and the draft resumes', async t => {
  const phone = await newUser(t);
  await phone.tap('New report');
  await phone.flip('offline', true);
  await phone.tap('Country: United States');
  await phone.fill({ Search: 'germ' });
  await phone.tap('Germany', 'radio');
  await phone.fill({
    'Street address': '5 Lindenweg',
    'Asking price (EUR)': '450.000',
  });
  await phone.tap('Back');
  await phone.sees('Finish the address');
  await phone.restart();
  await phone.text('5 Lindenweg').click();
  assert.equal(
    await phone.control('textbox', 'Asking price (EUR)').inputValue(),
    '450.000',
  );

  await phone.fill({ City: 'Köln', 'Postal code': '50667' });
  await phone.tap('Next');
  await phone.addFiles(photos);
  await phone.sees('6 / 25 recommended');
  assert.equal(await canGenerate(phone), false);
  await phone.flip('offline', false);
  await phone.tap('Generate');
  await phone.sees('Asking €450,000');
});

test('photo minimum: the fifth photo enables Generate and shows the hint', async t => {
  const phone = await draftWith(t, [
    ...photos.slice(0, 4),
    Buffer.from('not a photo'),
  ]);
  await phone.sees('4 / 25 recommended', '1 photo could not be added');
  assert.equal(await canGenerate(phone), false);
  await phone.tap('Camera');
  await phone.tap('Take photo');
  await phone.tap('Done');
  await phone.sees('5 / 25 recommended', /^Add more photos/);
  assert.equal(await canGenerate(phone), true);
});

test('photo maximum: adding stops at 40 until one is removed', async t => {
  const phone = await draftWith(t, await jpegs(42, 80, 60));
  await phone.sees('40 / 25 recommended', /limit of 40/);
  assert.equal(await phone.control('button', 'Camera').isEnabled(), false);
  await phone.tap('Remove photo 3');
  assert.equal(await phone.control('button', 'Camera').isEnabled(), true);
});

test('a double tap removes one photo, not also the one that takes its place', async t => {
  const phone = await draftWith(t, photos);
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await phone.control('button', 'Remove photo 2').dblclick();
  assert.equal(
    await phone.text(/recommended$/).innerText(),
    '5 / 25 recommended',
  );
});

test('camera denied: the Settings banner shows and the gallery still works', async t => {
  const phone = await newUser(t);
  await phone.startReport();
  await phone.flip('deny-camera', true);
  await phone.tap('Camera');
  await phone.sees('Camera access is off');
  await phone.tap('Gallery');
  await phone.tap('Kitchen', 'checkbox');
  await phone.tap('Add 1');
  await phone.sees('1 / 25 recommended');
  assert.ok(await phone.control('button', 'Open Settings').isVisible());
});

test('the downscale, a dragged crop and the cover reach the server', async t => {
  const large = await plainImage(4000, 3000).jpeg().toBuffer();
  const phone = await draftWith(t, [large, large, ...photos.slice(0, 3)]);
  await phone.tap('Crop photo 2');
  const { x, y, width, height } = await phone
    .control('img', 'The photo being cropped')
    .boundingBox();
  await phone.drag({ x, y }, { x: x + width / 2, y: y + height / 4 });
  await phone.tap('Save crop');
  await phone
    .control('button', 'Make photo 2 the cover')
    .click({ position: { x: 20, y: 50 } });
  await phone.tap('Generate');
  await phone.sees('How we got here');

  const sizes = (await savedReport(phone)).photos.map(
    photo => `${photo.width}x${photo.height}`,
  );
  assert.deepEqual(sizes.slice(0, 3), ['1024x1152', '2048x1536', '640x480']);
});

test('report generated: all eight tabs show data and the disclaimer', async t => {
  const phone = await draftWith(t, photos);
  await phone.tap('Generate');
  const data = [
    '$400,000',
    '4.50%',
    '$406,000',
    'Earthquake',
    'Sample Elementary',
    '12 Sample Street',
    'Repair the roof',
    '6 photos',
  ];
  for (const [index, tab] of TABS.entries()) {
    await phone.openTab(tab);
    await phone.sees(data[index], /Consult a licensed professional/);
    assert.equal(await phone.text(/Not available/).count(), 0);
  }
  assert.equal((await savedReport(phone)).status, 'ready');
});

test('model failure: the report shows failed, and Retry succeeds', async t => {
  const phone = await draftWith(t, photos);
  server.fixedModel.reply = 'invalid-json';
  await phone.tap('Generate');
  await phone.sees('Report failed', /came back unreadable/);
  await phone.tap('Back');
  await phone.text('Failed').click();

  server.fixedModel.reply = 'valid';
  await phone.tap('Retry');
  await phone.sees('$400,000');
  assert.equal((await savedReport(phone)).status, 'ready');
});

test('generating goes on after leaving the screen and after a restart', async t => {
  const phone = await draftWith(t, photos);
  await phone.page.route('**/photos', () => createGate().opened, { times: 2 });
  await phone.tap('Generate');
  await phone.sees('4 of 6');
  await phone.tap('Back');
  await phone.sees('Uploading');
  await phone.restart();
  await phone.sees(ADDRESS.street, 'Ready');
  assert.equal((await server.filesOf(phone.caller.user.id)).length, 6);
});

test('a missing section says so and blocks nothing', async t => {
  const phone = await draftWith(t, photos);
  server.fixedModel.reply = 'missing-sections';
  await phone.tap('Generate');
  await phone.sees('$400,000');
  for (const tab of TABS.slice(1, -1).reverse()) {
    await phone.openTab(tab);
    await phone.sees('Not available for this address');
  }
  await phone.fill({ 'Monthly rent': '2,500' });
  await phone.sees('4.50%');
  assert.equal(await phone.text('Not available for this address').count(), 0);
});
