import { mapValues } from '@gablewise/core/fields';
import { ROOM_LABELS } from '@gablewise/core/labels';
import { readyReport } from '../../support/readyReport.js';

const READY = readyReport();
const ROOMS = Object.keys(ROOM_LABELS);
const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

export const IN_RUPIAH = {
  units: 'sqm',
  currency: 'IDR',
  rates: { asOf: '2027-01-07', source: 'Bank', rates: { USD: 1, IDR: 16500 } },
};

export const snapshotOf = (changes, display, senderName = 'Maya Okafor') => ({
  report: readyReport(changes),
  sender: { name: senderName, email: 'maya@example.com' },
  preparedAt: '2027-01-09T12:00:00.000Z',
  display: { reportCurrency: 'USD', rates: null, ...display },
});

export const photosOf = (
  count,
  sizeOf = () => ({ width: 2048, height: 1536 }),
) =>
  times(count, order => ({
    id: `photo-${order}`,
    order,
    room: ROOMS[order % ROOMS.length],
    ...READY.photos[order],
    ...sizeOf(order),
  }));

const nulls = names =>
  Object.fromEntries(names.split(' ').map(name => [name, null]));

/** Everything that may be missing is. */
export const BAREST = {
  ...nulls(
    'investment valuePoints hazards schools comparables marketInsight renovationItems',
  ),
  property: {
    ...READY.property,
    ...nulls(
      'region beds baths sqft askingPrice propertyType yearBuilt lotSqft',
    ),
  },
  keyMetrics: {
    ...READY.keyMetrics,
    ...nulls('conditionScore notes sqft pricePerSqft daysOnMarket'),
    findings: [],
    notSeen: [],
    valuation: { method: 'model', steps: [{ kind: 'model', amount: 400000 }] },
  },
  sources: {
    ...mapValues(READY.sources, () => null),
    keyMetrics: READY.sources.photos,
    photos: READY.sources.photos,
  },
};

/** Every list and text at its limit, written by repeating `words`. */
export const longest = words => {
  const textOf = length => ''.padEnd(length, words).trim();
  const repeat = (count, items, changes) =>
    times(count, index => ({ ...items[index % items.length], ...changes }));
  return {
    title: textOf(160),
    assumptions: {
      purchasePrice: 1e12,
      monthlyRent: 1e10,
      appreciationPct: 50,
    },
    budgetItems: ['repair-the-roof'],
    photos: photosOf(40, order => ({
      width: [1152, 2048, 2048][order % 3],
      height: 1536,
    })),
    property: {
      ...READY.property,
      street: textOf(120),
      unit: textOf(20),
      city: textOf(80),
      region: textOf(80),
      askingPrice: 1e12,
      lotSqft: 5e8,
    },
    keyMetrics: {
      ...READY.keyMetrics,
      sqftIsEstimate: true,
      notes: textOf(900),
      findings: repeat(40, READY.keyMetrics.findings, { text: textOf(240) }),
      notSeen: times(12, () => textOf(80)),
    },
    hazards: repeat(6, READY.hazards, { summary: textOf(240) }),
    schools: repeat(30, READY.schools, { name: textOf(120) }),
    comparables: repeat(20, READY.comparables, { address: textOf(160) }),
    marketInsight: { ...READY.marketInsight, summary: textOf(700) },
    renovationItems: repeat(20, READY.renovationItems, {
      item: textOf(80),
      basis: textOf(240),
    }),
  };
};
