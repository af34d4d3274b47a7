import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { propertySchema } from '@gablewise/core/property';
import fc from 'fast-check';
import { assembleResult } from '../../../server/analysis/assembleResult.js';
import { AnalysisFailure } from '../../../server/analysis/failures.js';
import { validateReply } from '../../../server/analysis/reply.js';
import { createTestDatabase } from '../../support/database.js';
import { goodReply } from '../../support/modelServer.js';
import { readyReport } from '../../support/readyReport.js';
import { ADDRESS } from '../../support/samples.js';
import { TEST_NOW } from '../../support/server.js';

const { db, drop } = await createTestDatabase();
after(drop);

const assemble = async reply =>
  assembleResult(db, {
    property: propertySchema.parse({ ...ADDRESS, sqft: null }),
    uploads: readyReport().photos,
    reply: validateReply(reply),
    modelName: 'test-model',
    now: TEST_NOW,
  });

test('one malformed section is dropped and the rest stands', async () => {
  const result = await assemble({
    ...goodReply(),
    hazards: [{ kind: 'flood', score: 400, summary: 'Wet.' }],
    renovationItems: [{ ...goodReply().renovationItems[0], lowCost: 9000 }],
    valuePoints: [],
  });
  assert.deepEqual(
    [
      result.hazards,
      result.sources.hazards,
      result.renovationItems,
      result.valuePoints,
    ],
    [null, null, null, null],
  );
  assert.equal(result.investment.monthlyRent, 2500);
});

test('what the model cannot have seen or known is left out', async () => {
  const result = await assemble({
    ...goodReply(),
    findings: [{ photo: 9, kind: 'concern', text: 'No such photo.' }],
    valuePoints: [2031, 2025, 2024, 2025].map(year => ({
      year,
      medianValue: 300000,
    })),
    hazards: [{ kind: 'flood', score: 70, level: 'low', summary: 'Wet.' }],
  });
  assert.deepEqual(result.keyMetrics.findings, []);
  assert.deepEqual(
    result.valuePoints.map(({ year }) => year),
    [2024, 2025],
  );
  assert.deepEqual(
    result.hazards.map(({ level }) => level),
    ['high', null, null, null, null, null],
  );
});

const pathsIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(path => [key, ...path]),
      ])
    : [];

test('any damaged reply fails cleanly or gives a sound report that can be stored', async () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.double(),
    fc.string({ unit: 'binary', maxLength: 1200, size: 'max' }),
    fc.constantFrom(
      undefined,
      0,
      -1,
      1e12,
      'a\u0000b',
      '\ud83d',
      '😀'.repeat(900),
    ),
  );
  const damages = fc.array(
    fc.tuple(fc.constantFrom(...pathsIn(goodReply())), junk),
    { minLength: 1, maxLength: 12 },
  );

  await fc.assert(
    fc.asyncProperty(damages, async changes => {
      const reply = goodReply();
      const parents = changes.map(([path]) =>
        path.slice(0, -1).reduce((part, key) => part[key], reply),
      );
      changes.forEach(
        ([path, value], index) => (parents[index][path.at(-1)] = value),
      );

      const result = await assemble(reply).catch(error =>
        assert.ok(error instanceof AnalysisFailure, error),
      );
      if (!result) return;
      const { valueLow, estimatedValue, valueHigh } = result.keyMetrics;
      assert.ok(
        valueLow > 0 &&
          valueLow <= estimatedValue &&
          estimatedValue <= valueHigh,
      );
      const json = JSON.stringify(result, (key, value) => {
        assert.ok(
          value !== undefined &&
            (typeof value !== 'number' || Number.isFinite(value)),
          key,
        );
        return value;
      });
      await db.query('SELECT $1::jsonb', [json]);
    }),
    { seed: 20270108, numRuns: 600 },
  );
});
