import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { replaySales, summarize } from '../../../server/valuation/backtest.js';
import { inventSales } from './inventedSales.js';
import { assertNear } from './valuers.js';

const sales = [300_000, 500_000, 800_000].flatMap((level, i) =>
  inventSales({ postalCode: `0040${i}`, level, days: 150 }),
);

test('no price of the same week or later reaches a value', () => {
  const secondWeek = '2026-12-09';
  const valuesUntil = (end, all) =>
    replaySales(all, 0.2)
      .filter(({ sale }) => sale.soldOn <= end)
      .map(({ appraisal, baseline }) => ({ appraisal, baseline }));
  const changed = sales.map(sale =>
    sale.soldOn >= secondWeek ? { ...sale, price: sale.price * 1.3 } : sale,
  );
  const twoWeeks = valuesUntil('2026-12-15', sales);
  assert.equal(twoWeeks.length, 84);
  assert.deepEqual(valuesUntil('2026-12-15', changed), twoWeeks);
  assert.notDeepEqual(
    valuesUntil('2026-12-16', changed),
    valuesUntil('2026-12-16', sales),
  );
});

test('the figures are shares of the price', () => {
  const valued = [95, 102, 130].map(estimatedValue => ({
    sale: { price: 100 },
    appraisal: {
      estimatedValue,
      valueLow: estimatedValue - 3,
      valueHigh: estimatedValue + 3,
    },
    baseline: 80,
  }));
  assert.deepEqual(summarize(valued), {
    count: 3,
    medianErrorPct: 5,
    within10Pct: 66.7,
    medianRatio: 1.02,
    coveragePct: 33.3,
    baselineMedianErrorPct: 20,
  });
});

describe('the command', () => {
  const command = fileURLToPath(
    new URL('../../../server/valuation/backtestCommand.js', import.meta.url),
  );
  const folder = mkdtempSync(join(tmpdir(), 'gablewise-backtest-'));
  after(() => rmSync(folder, { recursive: true }));

  const save = (name, rows) => {
    const header =
      'zip,sale date,price,address,source,sqft,beds,baths,type,year built,lot sqft';
    const lines = rows.map(row => Object.values(row).join(','));
    writeFileSync(join(folder, name), [header, ...lines].join('\n'));
    return name;
  };
  const run = (...args) =>
    spawnSync(process.execPath, [command, ...args], {
      cwd: folder,
      env: {},
      encoding: 'utf8',
    });
  const file = save('sales.csv', sales);

  test('beats the baseline, with honest coverage and no database', () => {
    const figures = JSON.parse(run(file, '--json', '--share', '0.4').stdout);
    assert.equal(figures.count, 360);
    assert.ok(figures.medianErrorPct < 0.75 * figures.baselineMedianErrorPct);
    assertNear(figures.medianRatio, 1, 0.02);
    assertNear(figures.coveragePct, 80, 0.07);
  });

  test('says what it left out, and ignores repeated rows and their order', () => {
    const all = [...sales, ...inventSales({ postalCode: '94110', count: 1 })];
    const { stdout } = run(save('once.csv', all));
    assert.match(stdout, /Valued 90 sales from Dec 17, 2026/);
    assert.match(stdout, /Left out 1 sale /);
    const twice = save('twice.csv', [...all.toReversed(), ...all]);
    assert.equal(run(twice).stdout, stdout);
  });

  for (const [args, message] of [
    [[], /^Usage/],
    [['absent.csv'], /no file/],
    [[file, '--share', '40'], /between 0 and 1/],
    [[file, '--shore'], /Unknown option '--shore'\.\nUsage/],
    [[file, '--country', 'USA'], /two-letter/],
    [[save('few.csv', sales.slice(0, 5))], /Too few sales/],
  ]) {
    test(`refuses "${args.join(' ')}" in plain words`, () => {
      const { status, stdout, stderr } = run(...args);
      assert.deepEqual([status, stdout], [1, '']);
      assert.match(stderr, message);
      assert.doesNotMatch(stderr, /\n\s+at /);
    });
  }
});
