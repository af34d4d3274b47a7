import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '@gablewise/core/format';
import { eventually } from '../support/eventually.js';
import { phoneWithReports, server } from './setUp.js';

const countStoredItems = async () => {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  let count = 0;
  for (const { name } of await indexedDB.databases()) {
    const db = await done(indexedDB.open(name));
    for (const store of db.objectStoreNames)
      count += await done(db.transaction(store).objectStore(store).count());
  }
  return count + localStorage.length;
};

test('units and currency apply to figures and inputs, at a dated rate', async t => {
  const phone = await phoneWithReports(t);
  const { USD } = (await phone.caller.call('GET', '/rates')).body.rates;
  await phone.tap('Settings');
  await phone.tap('m² and km', 'radio');
  await phone.text('Currency').click();
  await phone.text('EUR').click();
  await phone.tap('Back');

  await phone.openReport();
  await phone.sees(
    formatMoney(Math.round(400 / USD) * 1000, 'EUR'),
    '149 m²',
    'Price per m²',
    /^Converted at 1 USD = .* the rate of/,
  );
  await phone.openTab('Schools');
  await phone.sees('0.6 km');
  await phone.openTab('Investment');
  await phone.fill({ 'Monthly rent': '€3,000' });
  await phone.sees('€3,000');
  await phone.chooseAction('Edit details');
  assert.equal(
    await phone.control('textbox', 'Floor area (m²)').inputValue(),
    '148.6',
  );
});

test('deleting the account needs the typed word, and clears phone and server', async t => {
  const phone = await phoneWithReports(t);
  await phone.openReport();
  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.text('Delete account').click();
  assert.equal(await phone.control('button', 'Delete').isEnabled(), false);
  assert.ok((await phone.page.evaluate(countStoredItems)) > 0);

  await phone.fill({ 'Type DELETE to confirm': 'delete ' });
  await phone.tap('Delete');
  await phone.sees('Continue with Google');
  assert.deepEqual(await server.filesOf(phone.caller.user.id), []);
  await eventually(async () =>
    assert.equal(await phone.page.evaluate(countStoredItems), 0),
  );
});
