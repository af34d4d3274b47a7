import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadTown } from '../../../dev/town/loadTown.js';
import { findRates } from '../../../server/records/rates.js';
import { now, recordsDatabase } from './support.js';

const { db, load, factsOf, stored } = await recordsDatabase();

const yearsLater = new Date('2033-03-31T10:00:00Z');

test('the town never ages, piles up or hides that it is a sample', async () => {
  await loadTown(db, now);
  const { length } = await stored('sales');
  await loadTown(db, yearsLater);
  assert.equal((await stored('sales')).length, length);

  const facts = await factsOf('00418', { now: yearsLater });
  for (const { source } of Object.values(facts)) {
    assert.match(source.name, /^Sample /);
  }
  assert.equal(facts.yoyChangePct.value, 3);
  assert.equal(facts.valuePoints.value.at(-1).medianValue, 420_000);
});

test("an operator's rates replace the sample's, and never the reverse", async () => {
  await loadTown(db, now);
  assert.equal((await findRates(db)).source, 'Sample exchange rates');
  await load('rates', ['date,USD', '2026-06-01,1.25'], { source: 'Our bank' });
  await loadTown(db, yearsLater);
  assert.deepEqual((await findRates(db)).rates, { EUR: 1, USD: 1.25 });
});
