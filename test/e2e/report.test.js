import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { ADDRESS } from '../support/samples.js';
import { phoneWithReports, photos, server } from './setUp.js';

const IN_TOWN = {
  ...ADDRESS,
  street: '8 Peña Court',
  city: 'Larkfield',
  postalCode: '00418',
  sqft: 2600,
};

const dragAcross = async (phone, control, from, to) => {
  const { x, y, width, height } = await phone.centerOn(control);
  const at = share => ({ x: x + width * share, y: y + height / 2 });
  await phone.drag(at(from), at(to));
};

test('recalculation: 25% down changes cash-on-cash but not the cap rate', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone.openTab('Investment');
  await phone.sees('−$629', '4.50%', '−8.20%', '35.60%');
  await phone.fill({ 'Down payment': 25 });
  await phone.sees('4.50%', '−5.31%', '35.32%', '−$1,995.91');

  await eventually(async () => {
    const { body } = await phone.caller.call(
      'GET',
      `/reports/${phone.reports[0].id}`,
    );
    assert.deepEqual(body.assumptions, { downPaymentPct: 25 });
  });
  await phone.restart();
  await phone.openReport();
  await phone.openTab('Investment');
  await phone.sees('−5.31%');
  await phone.tap('Reset');
  await phone.sees('−8.20%');
});

test('sliders, typed spellings, wrong input and the asking price', async t => {
  const phone = await phoneWithReports(t, [
    { ...ADDRESS, askingPrice: 460000 },
  ]);
  await phone.openReport();
  await phone.openTab('Investment');
  await dragAcross(
    phone,
    phone.control('slider', 'Down payment slider'),
    0.2,
    1.05,
  );
  await phone.sees('4.37%', '34.40%');
  assert.equal(
    await phone.control('textbox', 'Down payment').inputValue(),
    '100',
  );

  await phone.tap('Reset');
  await phone.fill({ 'Interest rate': '6,5' });
  for (const Vacancy of ['', '1', '15', '150']) await phone.fill({ Vacancy });
  await phone.sees('Enter a number from 0 to 100.', '−6.82%');
  await phone.tap('Reset');
  await phone.tap('Buy at asking, $460,000');
  await phone.sees(
    '3.91% at the purchase price',
    '−42.90%',
    'Yours; was $400,000',
  );
});

test('a finger that scrolls over a slider leaves it alone', async t => {
  const phone = await phoneWithReports(t, [ADDRESS], { hasTouch: true });
  await phone.openReport();
  await phone.openTab('Investment');
  const slider = phone.control('slider', 'Down payment slider');
  const { x, y, width } = await phone.centerOn(slider);
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let up = 0; up <= 160; up += 16) {
    await touch(up === 0 ? 'touchStart' : 'touchMove', {
      x: x + width * 0.8,
      y: y + 22 - up,
    });
  }
  await touch('touchEnd');
  await eventually(async () =>
    assert.ok((await slider.boundingBox()).y < y - 100),
  );
  assert.equal(
    await phone.control('textbox', 'Down payment').inputValue(),
    '20',
  );
});

test('the value chart reads out a dragged year, and dashes an estimate', async t => {
  const phone = await phoneWithReports(t, [ADDRESS, IN_TOWN]);
  const dashes = () =>
    phone.page.getByTestId('value-line').getAttribute('stroke-dasharray');
  await phone.openReport();
  await phone.openTab('Value Chart');
  const chart = phone.control(
    'img',
    /2012: \$198,000\. 2013: \$207,000.*This home: \$400,000/,
  );
  await dragAcross(phone, chart, 0.8, 0.19);
  await phone.sees('$207,000', '2013 · +4.5%');
  await phone.tap('5Y', 'radio');
  await phone.sees('Since 2021', '+15%', '+2.9%');
  assert.ok(await dashes());

  await phone.tap('Back');
  await phone.openReport(IN_TOWN.street);
  await phone.sees(/^From \d+ recorded sales$/, /hold eight prices in ten/);
  await phone.openTab('Value Chart');
  assert.equal(await dashes(), null);
});

test('the hero and the viewer swipe, and the viewer zooms', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await dragAcross(phone, phone.control('img', 'Exterior'), 0.9, 0.1);
  await phone.tap('Enlarge photo 2 / 6');
  await phone.sees('2 of 6', /recent cabinets/);
  await dragAcross(
    phone,
    phone.control('img', 'Photo of the kitchen'),
    0.9,
    0.1,
  );
  await phone.sees('3 of 6', /wood floors/);

  const photo = phone.control('img', 'Photo of the living room');
  await photo.dblclick();
  await eventually(async () =>
    assert.equal(Math.round((await photo.boundingBox()).width), 975),
  );
});

test('schools filter by level, and ticked items build a budget', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone.openTab('Schools');
  await phone.tap('Middle', 'radio');
  await phone.sees('Sample Middle School');
  assert.equal(await phone.text('Sample High School').count(), 0);

  await phone.openTab('Renovation');
  await phone.tap(/Repair the roof/, 'checkbox');
  await phone.tap(/Repaint inside/, 'checkbox');
  await phone.tap('Back');
  await phone.openReport();
  await phone.openTab('Renovation');
  await phone.sees('2 of 4 items', '$4,400 – $8,400');
});

test('the list searches, sorts and shows a rename', async t => {
  const phone = await phoneWithReports(t, [IN_TOWN, ADDRESS]);
  const firstCard = () =>
    phone.page
      .getByRole('button', { name: /cap rate ·/ })
      .first()
      .innerText();
  for (const [order, street] of [
    ['Value', IN_TOWN.street],
    ['Cap rate', ADDRESS.street],
  ]) {
    await phone.tap(/^Sort by/);
    await phone.tap(new RegExp(`^${order}`), 'radio');
    assert.ok((await firstCard()).includes(street), order);
  }

  await phone.openReport(IN_TOWN.street);
  await phone.chooseAction('Rename');
  await phone.fill({ 'Report name': '<b>First choice</b>' });
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.fill({ 'Search by address': 'larkfield PENA' });
  await phone.seesNo(ADDRESS.street);
  await phone.sees('<b>First choice</b>');
  await phone.fill({ 'Search by address': 'nowhere' });
  await phone.sees('No matching reports');
});

test('a saved report opens offline', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone
    .control('img', 'Exterior')
    .locator('img')
    .waitFor({ state: 'attached' });
  await phone.flip('offline', true);
  await phone.page.route(/\/api\//, route => route.abort());
  await phone.restart();
  await phone.openReport();
  assert.match(
    await phone.control('img', 'Exterior').locator('img').getAttribute('src'),
    /^blob:/,
  );
});

test('edit details: only new photos go up, and a failure keeps the first report', async t => {
  const phone = await phoneWithReports(t);
  let uploads = 0;
  phone.page.on(
    'request',
    request => request.url().endsWith('/photos') && (uploads += 1),
  );
  await phone.openReport();
  await phone.chooseAction('Edit details');
  await phone.fill({ 'Floor area (sq ft)': '2,000' });
  await phone.tap('Next');
  await phone.tap('Remove photo 1');
  await phone.addFiles([photos[0]]);
  server.fixedModel.reply = 'bad-range';
  await phone.tap('Generate');
  await phone.sees('Report failed');
  await phone.tap('Back');
  await phone.openReport();
  await phone.sees('$250', /^This report is unchanged/);

  server.fixedModel.reply = 'valid';
  await phone.tap('Continue');
  await phone.tap('Retry');
  await phone.sees('$200', '2,000 sq ft');
  assert.equal(uploads, 1);
});

test('delete report: it leaves the list, and its files leave storage', async t => {
  const phone = await phoneWithReports(t);
  const [{ id }] = phone.reports;
  assert.equal((await server.filesOf(id)).length, 6);
  await phone.openReport();
  await phone.chooseAction('Delete');
  await phone.tap('Delete');
  await phone.sees('No reports yet');
  await eventually(async () => assert.deepEqual(await server.filesOf(id), []));
});

test('a report deleted on another phone closes the form that edits it', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone.chooseAction('Edit details');
  await phone.flip('offline', true);
  await phone.caller.call('DELETE', `/reports/${phone.reports[0].id}`);
  await phone.flip('offline', false);
  await phone.sees('No reports yet');
  assert.equal(await phone.text('Edit details').count(), 0);
});
