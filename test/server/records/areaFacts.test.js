import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRates } from '../../../server/records/rates.js';
import { read, readField, recordsDatabase } from './support.js';

const { db, load, factsOf, stored } = await recordsDatabase();

const geoName = (country, code, latitude = 47) =>
  `${country}\t${code}\tLarkfield\tWashington\tWA\tLark\t099\t\t\t${latitude}\t-120.5\t4`;
const PLACES = [geoName('US', '00418')];

const fema = (edition, inlandFlood, earthquake) => [
  `STATEABBRV,COUNTY,COUNTYTYPE,COUNTYFIPS,ERQK_RISKS,CFLD_ALR_NPCTL,${inlandFlood}_ALR_NPCTL,ERQK_ALR_NPCTL,WFIR_ALR_NPCTL,HRCN_ALR_NPCTL,TRND_ALR_NPCTL,HAIL_EALB,HAIL_ALR_NPCTL,ISTM_EALB,ISTM_ALR_NPCTL,NRI_VER`,
  `WA,Lark,County,99,99.9,20.5,50.6,${earthquake},,,12.2,100,95.5,9000,37.4,${edition}`,
];
const schools = (...rows) => ['name,level,rating,latitude,longitude', ...rows];

test("hazards are the county's loss rates, and unknown is never low", async () => {
  await load('hazards', fema('December 2025', 'IFLD', 88.8));
  assert.equal((await load('places', PLACES)).source, 'GeoNames');
  const { value, source } = (await factsOf('00418')).hazards;
  assert.deepEqual(
    value.map(({ kind, name, score, level }) => [kind, name, score, level]),
    [
      ['flood', 'Flood', 51, 'moderate'],
      ['fire', 'Fire', null, null],
      ['earthquake', 'Earthquake', 89, 'high'],
      ['wind', 'Wind', 12, 'low'],
      ['heat', 'Heat', null, null],
      ['other', 'Ice storm', 37, 'low'],
    ],
  );
  assert.deepEqual(source, {
    kind: 'records',
    name: 'FEMA National Risk Index',
    asOf: '2025-12-31',
    area: 'Lark County',
  });
});

test('an older FEMA edition loads, but never replaces a newer one', async () => {
  const older = fema('Mar-23', 'RFLD', 10);
  assert.deepEqual(await readField('flood', 'hazards', older), [51]);
  await load('hazards', fema('December 2025', 'IFLD', 89));
  assert.equal((await load('hazards', older)).changed, 0);
  assert.equal((await stored('hazards'))[0].earthquake, 89);
});

test("FEMA's table of census tracts is refused", async () => {
  const [header, row] = fema('December 2025', 'IFLD', 89);
  await assert.rejects(
    read('hazards', [`${header},TRACTFIPS`, `${row},53099000100`]),
    /get the county table/,
  );
});

test('hazards by postal code claim no rank among US counties', async () => {
  const country = 'NZ';
  await load('hazards', ['postcode,date,flood', '610,2026,70'], { country });
  const { value, source } = (await factsOf('0610', { country })).hazards;
  assert.equal(source.isByPostalCode, true);
  assert.equal(value[0].summary, 'This postal code scores 70 out of 100.');
});

test('places of another country are left out, and repeats are averaged', async () => {
  const lines = [...PLACES, geoName('US', '00418', 48), geoName('DE', '10115')];
  const { skipped } = await load('places', lines);
  assert.deepEqual(skipped, { 'country is not US (check --country)': 1 });
  assert.deepEqual(
    (await stored('places')).map(({ latitude }) => latitude),
    [47.5],
  );
});

test('places without counties keep the counties already known', async () => {
  await load('places', PLACES);
  await load('places', ['zip,lat,lon', '00418,47.1,(120.625)']);
  const [place] = await stored('places');
  assert.deepEqual([place.county_key, place.longitude], ['WA-099', -120.625]);
});

test('schools are the nearest three of each level within ten miles', async () => {
  await load('places', PLACES);
  await load(
    'schools',
    schools(
      ...[4, 3, 2, 1].map(n => `E${n},Primary,${n}/10,47.0${n},-120.5`),
      'East,Junior High,,47,-120.3',
      'Corner,High,9,47.12,-120.32',
    ),
  );
  assert.deepEqual((await factsOf('00418')).schools.value.map(Object.values), [
    ['E1', 'elementary', 1, 0.69],
    ['E2', 'elementary', 2, 1.38],
    ['E3', 'elementary', 3, 2.07],
    ['East', 'middle', null, 9.42],
  ]);
});

test('a span of grades has each of its levels', async () => {
  assert.deepEqual(
    await readField('level', 'schools', schools('A,K-8,,1,1', 'B,9-12,,1,1')),
    ['elementary', 'middle', 'high'],
  );
});

test('a newer list updates a school, and the same list later changes nothing', async () => {
  const list = schools('Oak,high,5,47,-120', 'Oak,high,6,40,-100');
  await load('schools', [...list, list[1]]);
  const later = { now: new Date('2027-06-01') };
  assert.equal((await load('schools', list, later)).changed, 0);
  await load('schools', schools('OAK,High School,7,47.0004,-120'), later);
  const ratings = (await stored('schools')).map(({ rating }) => rating);
  assert.deepEqual(ratings.sort(), [6, 7]);
});

test('ratings out of 100 are refused', async () => {
  const rows = [8, 55, 70, 91].map(rating => `Oak,high,${rating},47,-120`);
  await assert.rejects(read('schools', schools(...rows)), /another scale/);
});

test("the newest day's rates win, whole", async () => {
  assert.equal(await findRates(db), null);
  await load('rates', [
    'Date, USD, JPY, CZK, DKK, GBP, HUF, PLN, ',
    '04 December 2026, 1.2001, 170.50, 25.100, 7.5, 0.9, 390.1, 4.3, ',
  ]);
  await load('rates', ['date,currency,rate', '2026-01-02,USD,1.05']);
  const { source, rates } = await findRates(db);
  assert.equal(source, 'European Central Bank');
  assert.deepEqual([rates.USD, rates.CZK], [1.2001, 25.1]);

  await load('rates', [
    'Date,USD,GBP',
    '2027-01-04,1.1,0.8',
    '2027-01-05,1.3,N/A',
  ]);
  assert.deepEqual(await findRates(db), {
    asOf: '2027-01-05',
    source: 'Exchange rates',
    rates: { EUR: 1, USD: 1.3 },
  });
});

test('rates against another currency than the euro are refused', async () => {
  for (const lines of [
    ['date,EUR,GBP', '2026-12-01,0.85,0.74'],
    ['date,currency,rate', '2026-12-01,USD,1', '2026-12-01,GBP,0.74'],
    ['date,base,currency,rate', '2026-12-01,USD,GBP,0.74'],
  ]) {
    await assert.rejects(read('rates', lines), /not per euro/);
  }
});
