import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, readField, recordsDatabase } from './support.js';

const { load, stored } = await recordsDatabase();

const sales = (...rows) => ['zip,date,price,address,sqft', ...rows];

test('listings, land, undated rows and nominal transfers are not sales', async () => {
  const { records, skipped, blanked } = await read('sales', [
    'SALE TYPE,SOLD DATE,PROPERTY TYPE,ADDRESS,ZIP OR POSTAL CODE,PRICE,BEDS,BATHS,$/SQUARE FEET,SQUARE FEET,LOT SIZE,YEAR BUILT,STATUS',
    'PAST SALE,May-6-2026,Condo/Co-op,4 Elm St #3,00418-1234,385000,33,1.5,448,860,,1999,Sold',
    'PAST SALE,,Townhouse,5 Elm St,00418,390000,,,,,,,',
    'PAST SALE,May-6-2026,Vacant Land,6 Elm St,00418,90000,,,,,,,Sold',
    'PAST SALE,May-6-2026,Townhouse,7 Elm St,00418,$1,,,,,,,Sold',
    'MLS Listing,,Townhouse,8 Elm St,00418,450000,,,,,,,Active',
    ',May-6-2026,Townhouse,9 Elm St,00418,450000,,,,,,,Pending',
  ]);
  assert.deepEqual(records, [
    {
      postalCode: '00418',
      soldOn: '2026-05-06',
      price: 385_000,
      address: '4 Elm St #3',
      addressKey: '4elm3',
      sqft: 860,
      beds: null,
      baths: 1.5,
      propertyType: 'condo',
      yearBuilt: 1999,
      lotSqft: null,
    },
  ]);
  assert.deepEqual(skipped, {
    'sale date missing': 1,
    'land, or not a home': 1,
    'nominal price': 1,
    'a listing, not a sale': 2,
  });
  assert.deepEqual(blanked, { 'beds out of range': 1 });
});

const readColumn = (field, heading, cell, country) =>
  readField(
    field,
    'sales',
    [
      `zip,date,price,${heading}`,
      ...Array(3).fill(`10115,2026-05-06,400000,${cell}`),
    ],
    { country },
  );

test('areas are converted from the unit in the heading or the cell', async () => {
  for (const [sqft, ...column] of [
    [1076, 'sqft', 'Floor area (m²)', '100'],
    [1076, 'sqft', 'sqm', '100', 'DE'],
    [1076, 'sqft', 'living area', '100 m2', 'DE'],
    [10_890, 'lotSqft', 'Lot Size Acres', '.25'],
    [10_890, 'lotSqft', 'lot size', '0.25 acres'],
    [null, 'lotSqft', 'lot size', '0'],
  ]) {
    assert.equal((await readColumn(...column))[0], sqft, String(column));
  }
});

test('an area whose unit is in doubt stops the import', async () => {
  await assert.rejects(readColumn('sqft', 'floor area', 120, 'DE'), /no unit/);
  await assert.rejects(readColumn('lotSqft', 'lot size', 0.25), /another unit/);
});

test('a sale in two files counts once, with the details of both', async () => {
  await load(
    'sales',
    sales(
      '00418,2026-05-06,400000,12 North Elm Street Apt 3,',
      '00418,2026-06-01,500000,,2000',
    ),
  );
  await load(
    'sales',
    sales(
      '418,2026-05-11,400000,12 N ELM ST #3,900',
      '418,2026-06-01,500000,7 Oak\\Ash Rd,2004',
    ),
  );
  assert.deepEqual(
    (await stored('sales')).map(({ address, sqft }) => [address, sqft]),
    [
      ['12 N ELM ST #3', 900],
      ['7 Oak\\Ash Rd', 2004],
    ],
  );
});

test('homes sold on one day at one price stay apart, as do resales', async () => {
  const first = '00418,2026-05-06,400000,12 Elm St #3,900';
  await load('sales', sales(first, first));
  await load(
    'sales',
    sales(
      '00418,2026-05-06,400000,12 Elm St #4,900',
      '00418,2026-05-06,400000,,1500',
      '00418,2026-11-06,400000,12 Elm St #3,900',
    ),
  );
  assert.equal((await stored('sales')).length, 4);
});
