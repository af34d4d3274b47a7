import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { sampleReply } from '../../../dev/server/sampleReply.js';
import { loadTown } from '../../../dev/town/loadTown.js';
import { createGate, eventually } from '../../support/eventually.js';
import { readyReport } from '../../support/readyReport.js';
import { ADDRESS, jpegs, keysOf } from '../../support/samples.js';
import { startTestServer, TEST_NOW } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { call, uploadAll, analyze, generate } = await server.signIn();
const photos = await jpegs(6);
beforeEach(() => (server.fixedModel.reply = 'valid'));

const SECTIONS = [
  'investment',
  'valuePoints',
  'hazards',
  'schools',
  'comparables',
  'marketInsight',
  'renovationItems',
];
const fieldsOf = part =>
  Object.keys(Array.isArray(part) ? part[0] : part).sort();

test('with no records, every section is the labelled estimate of the model', async () => {
  const report = await generate(ADDRESS, photos);
  assert.equal(report.status, 'ready');
  assert.equal(report.keyMetrics.estimatedValue, 400000);
  assert.equal(report.keyMetrics.pricePerSqft, 250);
  assert.equal(report.keyMetrics.findings[0].photoId, report.photos[1].id);
  assert.deepEqual(report.investment, readyReport().investment);
  assert.deepEqual(fieldsOf(report), fieldsOf(readyReport()));
  for (const section of [...SECTIONS, 'keyMetrics', 'photos']) {
    assert.deepEqual(
      fieldsOf(report[section]),
      fieldsOf(readyReport()[section]),
    );
    assert.deepEqual(report.sources[section], {
      kind: 'model',
      name: 'sample-model',
      asOf: '2027-01-08',
    });
  }
});

test('records win over the model, and a saved report outlives them', async () => {
  await loadTown(server.db, TEST_NOW);
  const home = { ...ADDRESS, postalCode: '00418-1234' };
  const report = await generate(home, photos);
  for (const section of [
    'keyMetrics',
    'daysOnMarket',
    ...SECTIONS.slice(0, -1),
  ]) {
    assert.equal(report.sources[section].kind, 'records', section);
  }
  const { estimatedValue, valuation } = report.keyMetrics;
  assert.equal(
    valuation.steps.reduce((sum, step) => sum + step.amount, 0),
    estimatedValue,
  );

  const dearer = await generate({ ...home, askingPrice: 2_000_000 }, photos);
  assert.equal(dearer.keyMetrics.estimatedValue, estimatedValue);
  const abroad = await generate(
    { ...home, postalCode: '00418', country: 'DE' },
    photos,
  );
  assert.deepEqual(
    [abroad.sources.keyMetrics.kind, abroad.currency],
    ['model', 'EUR'],
  );

  await server.db.query('TRUNCATE sales, value_series');
  assert.deepEqual(
    (await analyze(report.id, home, keysOf(report))).body,
    report,
  );
});

test("with no floor area the model's guess is used, and marked", async () => {
  const known = (await generate(ADDRESS, photos)).keyMetrics;
  const guessed = (await generate({ ...ADDRESS, sqft: null }, photos))
    .keyMetrics;
  assert.deepEqual(
    [guessed.sqft, guessed.sqftIsEstimate, known.sqftIsEstimate],
    [1700, true, false],
  );
  assert.ok(
    guessed.valueHigh - guessed.valueLow > known.valueHigh - known.valueLow,
  );
});

test('missing sections are null and the report is still ready', async () => {
  server.fixedModel.reply = 'missing-sections';
  const report = await generate(ADDRESS, photos);
  assert.equal(report.status, 'ready');
  assert.deepEqual(
    SECTIONS.map(section => report[section]),
    SECTIONS.map(() => null),
  );
});

for (const [reply, cause] of [
  ['invalid-json', /unreadable/],
  ['bad-range', /outside its own range/],
]) {
  test(`${reply} fails the report, and the same request then starts again`, async () => {
    const id = randomUUID();
    const keys = await uploadAll(id, photos);
    server.fixedModel.reply = reply;
    const { status, body } = await analyze(id, ADDRESS, keys);
    assert.deepEqual([status, body.status], [200, 'failed']);
    assert.match(body.errorMessage, cause);

    server.fixedModel.reply = 'valid';
    const retried = (await analyze(id, ADDRESS, keys)).body;
    assert.deepEqual([retried.status, retried.errorMessage], ['ready', null]);
  });
}

test('too few photos or a bad address is refused, and the photos stay', async () => {
  const id = randomUUID();
  const keys = await uploadAll(id, photos);
  for (const [address, photoKeys, cause] of [
    [ADDRESS, keys.slice(0, 4), /at least 5 photos/],
    [ADDRESS, Array(5).fill(keys[0]), /listed twice/],
    [{ ...ADDRESS, street: '  ' }, keys, /street/],
    [{ ...ADDRESS, country: 'USA' }, keys, /two-letter/],
    [{ ...ADDRESS, postalCode: '9810' }, keys, /postal code/],
    [{ ...ADDRESS, sqft: -4 }, keys, /Floor area/],
  ]) {
    const { status, body } = await analyze(id, address, photoKeys);
    assert.equal(status, 400);
    assert.match(body.error.message, cause);
  }
  assert.equal((await server.filesOf(id)).length, 6);
});

test('repeats of one request share one analysis', async t => {
  const analyses = t.mock.method(server.fixedModel, 'analyze');
  const id = randomUUID();
  const keys = await uploadAll(id, photos);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => analyze(id, ADDRESS, keys)),
  );
  replies.push(await analyze(id, ADDRESS, keys));
  assert.ok(replies.every(({ body }) => body.status === 'ready'));
  assert.equal(analyses.mock.callCount(), 1);
});

test('a failed second analysis keeps the first report, and can be retried', async () => {
  const first = await generate(ADDRESS, photos);
  const keys = [
    ...keysOf(first).slice(1),
    ...(await uploadAll(first.id, [photos[0]])),
  ];
  const larger = { ...ADDRESS, sqft: 2000 };
  server.fixedModel.reply = 'invalid-json';
  const { body } = await analyze(first.id, larger, keys);
  assert.match(body.errorMessage, /unreadable/);
  assert.deepEqual({ ...body, errorMessage: null }, first);
  assert.equal((await server.filesOf(first.id)).length, 7);

  server.fixedModel.reply = 'valid';
  const second = (await analyze(first.id, larger, keys)).body;
  assert.deepEqual(
    [second.keyMetrics.pricePerSqft, second.errorMessage],
    [200, null],
  );
  assert.equal((await server.filesOf(first.id)).length, 6);
});

test('a replaced analysis is stopped, and its late answer is ignored', async t => {
  const gate = createGate();
  const analyses = t.mock.method(server.fixedModel, 'analyze');
  analyses.mock.mockImplementationOnce(subject =>
    gate.opened.then(() => sampleReply(subject)),
  );
  const id = randomUUID();
  const keys = await uploadAll(id, photos);
  const replaced = analyze(id, ADDRESS, keys);
  await eventually(() => assert.equal(analyses.mock.callCount(), 1));

  await analyze(id, { ...ADDRESS, sqft: 2000 }, keys);
  await eventually(() =>
    assert.ok(analyses.mock.calls[0].arguments[1].aborted),
  );
  gate.open();
  await replaced;
  await eventually(async () => {
    assert.equal(
      (
        await server.db.query(
          "SELECT FROM pgboss.job WHERE data->>'reportId' = $1",
          [id],
        )
      ).rowCount,
      0,
    );
  });
  assert.equal(
    (await call('GET', `/reports/${id}`)).body.keyMetrics.sqft,
    2000,
  );
});

test('a slow analysis answers 202, and polling finds it ready', async () => {
  server.fixedModel.reply = 'slow';
  const id = randomUUID();
  const { status, body } = await analyze(
    id,
    ADDRESS,
    await uploadAll(id, photos),
  );
  assert.deepEqual([status, body.status], [202, 'analyzing']);
  await eventually(async () =>
    assert.equal((await call('GET', `/reports/${id}`)).body.status, 'ready'),
  );
});
