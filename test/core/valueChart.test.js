import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDisplay } from '@gablewise/core/display';
import { layOutValueChart, nearestPoint } from '@gablewise/core/valueChart';
import {
  lastYears,
  summarizeHistory,
  withChanges,
} from '@gablewise/core/valueHistory';
import fc from 'fast-check';
import { assertAllFinite } from '../support/assertAllFinite.js';
import { readyReport } from '../support/readyReport.js';

const display = createDisplay({ reportCurrency: 'USD' });
const { valuePoints, keyMetrics } = readyReport();

test('ticks are round, and a drag finds the nearest year', () => {
  const chart = layOutValueChart({
    points: withChanges(valuePoints),
    keyMetrics,
    display,
    width: 326,
    height: 220,
  });
  assert.deepEqual(
    chart.valueTicks.map(tick => tick.label),
    ['$300K', '$350K', '$400K', '$450K'],
  );
  assert.deepEqual(
    [-50, chart.points[4].x + 3, 900].map(
      x => nearestPoint(chart.points, x).year,
    ),
    [2016, 2020, 2026],
  );
});

test('growth is compounded over the years, gaps included', () => {
  const points = withChanges([
    { year: 2024, medianValue: 121000 },
    { year: 2010, medianValue: 150000 },
    { year: 2022, medianValue: 100000 },
  ]);
  assert.deepEqual(
    points.map(point => point.yearsSince),
    [null, 12, 2],
  );
  assert.equal(summarizeHistory(points).peak.year, 2010);
  const recent = summarizeHistory(lastYears(points, 5));
  assert.deepEqual(
    [recent.totalChangePct.toFixed(6), recent.yearlyGrowthPct.toFixed(6)],
    ['21.000000', '10.000000'],
  );
  assert.equal(summarizeHistory(lastYears(points, 1)).yearlyGrowthPct, null);
});

test('any series stays inside the plot, with labels that differ and do not collide', () => {
  const value = fc.integer({ min: 20_000, max: 50_000_000 });
  const years = fc.uniqueArray(fc.integer({ min: 1960, max: 2027 }), {
    minLength: 1,
    maxLength: 40,
  });
  const swings = fc.array(fc.constantFrom(1, 1, 1.001, 0.5, 3), {
    minLength: 1,
  });
  fc.assert(
    fc.property(
      years,
      value,
      swings,
      fc.integer({ min: 256, max: 700 }),
      (someYears, level, factors, width) => {
        const points = withChanges(
          someYears.map((year, index) => ({
            year,
            medianValue: level * factors[index % factors.length],
          })),
        );
        const home = {
          estimatedValue: level,
          valueLow: level,
          valueHigh: level,
        };
        const chart = layOutValueChart({
          points,
          keyMetrics: home,
          display,
          width,
          height: 220,
        });
        assertAllFinite([chart, summarizeHistory(points)]);

        const { left, right, top, bottom } = chart.plot;
        assert.ok(
          chart.points.every(
            ({ x, y }) => x >= left && x <= right && y >= top && y <= bottom,
          ),
        );
        assert.equal(
          new Set(chart.valueTicks.map(tick => tick.label)).size,
          chart.valueTicks.length,
        );
        assert.ok(chart.yearTicks.length > 0 && chart.valueTicks.length > 1);
        assert.ok(
          chart.yearTicks
            .slice(1)
            .every((tick, index) => tick.x - chart.yearTicks[index].x > 40),
        );
      },
    ),
    { seed: 20270108, numRuns: 1500 },
  );
});
