import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ASSUMPTIONS } from '@gablewise/core/investment';
import { PROPERTY_NUMBERS } from '@gablewise/core/property';
import { parseTypedNumber } from '@gablewise/core/typedNumber';
import fc from 'fast-check';

const { askingPrice, baths, beds, sqft } = PROPERTY_NUMBERS;
const { interestRatePct, appreciationPct, monthlyRent } = ASSUMPTIONS;

test('numbers mean what they look like', () => {
  for (const [rule, value, spellings] of [
    [
      askingPrice,
      450000,
      [
        '$450,000',
        '450 000',
        '450\u202f000 €',
        '450.000',
        "450'000",
        '450k',
        '$ 0.45M',
        '450,000.00',
        '450.000,00',
        '4,50,000',
      ],
    ],
    [interestRatePct, 6.875, ['6.875', '6,875', ' 6.875 % ']],
    [interestRatePct, 6, ['6.', '6,', '06']],
    [baths, 2.5, ['2.5', '2,5', '2.50', '2 1/2', '2½']],
    [appreciationPct, -2.9, ['-2.9', '−2,9%']],
    [monthlyRent, 2500, ['2,500', '$2500']],
    [
      { ...sqft, unit: 'sq ft' },
      1840,
      ['1,840 sq ft', '1840SQFT', '1840 sf', '1.840'],
    ],
    [{ min: 10, max: 4000, unit: 'm²' }, 120, ['120 m²', '120m2']],
    [beds, null, ['', '  ']],
  ]) {
    for (const text of spellings)
      assert.deepEqual(parseTypedNumber(text, rule), { value }, text);
  }
});

test('what is ambiguous or wrong gets a message that names the cause', () => {
  for (const [rule, text, message] of [
    [monthlyRent, '2.500', /2\.5 or 2500/],
    [beds, '2.5', /whole number/],
    [beds, '99', /from 0 to 30/],
    [beds, '2 3', /Enter a number\./],
    [askingPrice, '45,00,0', /Enter a number\./],
    [askingPrice, '1e6', /Enter a number\./],
    [askingPrice, '400-450k', /Enter a number\./],
    [{ ...sqft, unit: 'sq ft' }, '120 m2', /Enter a number\./],
  ]) {
    assert.match(parseTypedNumber(text, rule).error, message, text);
  }
});

test("a price in any country's spelling is read back exactly", () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'pl-PL',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 100_000, max: 2e9 }),
      locales,
      (cents, locale) => {
        assert.deepEqual(
          parseTypedNumber((cents / 100).toLocaleString(locale), askingPrice),
          { value: cents / 100 },
        );
      },
    ),
    { seed: 20270108, numRuns: 2000 },
  );
});

test('any text gives a number in range, a blank or a message', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,- $km') }),
  );
  fc.assert(
    fc.property(
      texts,
      fc.constantFrom(...Object.values(ASSUMPTIONS)),
      (text, rule) => {
        const { value, error } = parseTypedNumber(text, rule);
        assert.ok(
          error || value === null || (value >= rule.min && value <= rule.max),
        );
      },
    ),
    { seed: 20270108, numRuns: 5000 },
  );
});
