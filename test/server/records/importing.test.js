import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { importRecords } from '../../../server/records/importRecords.js';
import { fileOf, now, recordsDatabase } from './support.js';

const { db, databaseUrl, load, factsOf, stored } = await recordsDatabase();

const COMMAND = fileURLToPath(
  new URL('../../../server/records/importCommand.js', import.meta.url),
);
const run = (args, env = { DATABASE_URL: databaseUrl }) =>
  new Promise(resolve => {
    const done = (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr });
    const options = { env: { ...process.env, ...env } };
    execFile(process.execPath, [COMMAND, ...args], options, done);
  });

const MANY_SALES = [
  'zip,date,price',
  ...Array.from({ length: 5000 }, (_, n) => `00418,5/20/2020,${300_000 + n}`),
];

test('a fault at the end of a file loads none of it', async () => {
  await assert.rejects(
    load('sales', [...MANY_SALES, '00418,20/5/2020,400000']),
    /Row 5002/,
  );
  assert.deepEqual(await stored('sales'), []);
});

test('imports at the same time store each sale once', async () => {
  const results = await Promise.all(
    [1, 2, 3].map(() => load('sales', MANY_SALES)),
  );
  assert.deepEqual(results.map(({ changed }) => changed).sort(), [0, 0, 5000]);
});

test('until an import commits, reports get the records as they were', async () => {
  const rents = rent => ['zip,date,rent', `00418,2026-12,${rent}`];
  const currentRent = async () => (await factsOf('00418')).monthlyRent.value;
  await load('rents', rents(2000));

  const client = await db.connect();
  let meanwhile;
  const commit = async () => {
    meanwhile = await currentRent();
    return client.query('COMMIT');
  };
  const connect = () => ({
    query: (...args) =>
      args[0] === 'COMMIT' ? commit() : client.query(...args),
    release: () => client.release(),
  });
  const file = fileOf(rents(3000));
  await importRecords({ connect }, { kind: 'rents', file, now });
  assert.deepEqual([meanwhile, await currentRent()], [2000, 3000]);
});

test('the command shows progress, and rows loaded and skipped by reason', async () => {
  const file = fileOf([
    'postcode,date,price',
    'k1a 0b1,2020-05-20,400000',
    'k1a 0b1,soon,400000',
  ]);
  const options = ['--country', 'ca', '--source', "Lark's registry"];
  const { code, stdout } = await run(['sales', file, ...options]);
  assert.equal(code, 0);
  assert.match(stdout, /Read 100%/);
  assert.match(stdout, /Loaded 1 row .* as "Lark's registry"/);
  assert.match(stdout, /sale date unreadable: 1 \(first in row 3: "soon"\)/);
  const [sale] = await stored('sales');
  assert.deepEqual(
    [sale.country, sale.postal_code, sale.source],
    ['CA', 'K1A0B1', "Lark's registry"],
  );
});

test('--help needs no database', async () => {
  const { code, stdout } = await run(['--help'], { DATABASE_URL: '' });
  assert.equal(code, 0);
  assert.match(stdout, /hazards .*FEMA/);
});

test('a failure exits non-zero with its cause and no stack trace', async () => {
  const file = fileOf(['zip,date,price', '00418,2020-05-20,1']);
  const failures = [
    [/Usage/, ['sales']],
    [/Unknown option '--fast'/, ['sales', file, '--fast']],
    [/"deeds" is not a kind/, ['deeds', file]],
    [/There is no file/, ['sales', `${file}.gone`]],
    [/two-letter/, ['sales', file, '--country', 'USA']],
    [/no usable row.\n {2}nominal price: 1/, ['sales', file]],
    [/DATABASE_URL/, ['sales', file], { DATABASE_URL: '' }],
    [/does not exist/, ['sales', file], { DATABASE_URL: `${databaseUrl}_x` }],
  ];
  await Promise.all(
    failures.map(async ([cause, ...call]) => {
      const { code, stderr } = await run(...call);
      assert.equal(code, 1);
      assert.match(stderr, cause);
      assert.doesNotMatch(stderr, /^\s+at /m);
    }),
  );
});
