const REPORT_ID = '5f0c6a52-7d0e-4c55-9a3b-000000000000';
const photoId = index => `5f0c6a52-7d0e-4c55-9a3b-00000000010${index}`;
const ROOMS = [
  'exterior',
  'kitchen',
  'living',
  'bedroom',
  'bathroom',
  'dining',
];
const HISTORY = [262, 275, 291, 303, 322, 361, 389, 384, 395, 402, 414];

const fromModel = { kind: 'model', name: 'sample-model', asOf: '2027-01-08' };
const fromRecords = (name, asOf) => ({ kind: 'records', name, asOf });
const hazard = (kind, name, score, level) => ({
  kind,
  name,
  score,
  level,
  summary: score
    ? `Expected loss rate is above ${score}% of US counties.`
    : 'No score is published for this county.',
});

/** A finished report as the server sends it, with every section filled. */
export const readyReport = (changes = {}) => ({
  id: REPORT_ID,
  title: '418 Alder Lane',
  status: 'ready',
  errorMessage: null,
  modelVersion: 'sample-model',
  photoCount: ROOMS.length,
  createdAt: '2027-01-08T15:00:00.000Z',
  updatedAt: '2027-01-08T15:01:00.000Z',
  analyzedAt: '2027-01-08T15:01:00.000Z',
  currency: 'USD',
  assumptions: {},
  budgetItems: [],
  property: {
    street: '418 Alder Lane',
    unit: null,
    city: 'Larkfield',
    region: 'WA',
    postalCode: '00418',
    country: 'US',
    beds: 3,
    baths: 2,
    sqft: 1600,
    askingPrice: 425000,
    propertyType: 'house',
    yearBuilt: 1994,
    lotSqft: 6200,
  },
  photos: ROOMS.map((room, order) => ({
    id: photoId(order),
    remoteKey: `${REPORT_ID}/${photoId(order)}`,
    width: 2048,
    height: 1536,
    order,
    room,
  })),
  keyMetrics: {
    estimatedValue: 400000,
    valueLow: 352000,
    valueHigh: 455000,
    pricePerSqft: 250,
    sqft: 1600,
    sqftIsEstimate: false,
    daysOnMarket: 21,
    conditionScore: 7,
    notes: 'A well-kept home with a recent kitchen and an original bathroom.',
    findings: [
      {
        photoId: photoId(1),
        room: 'kitchen',
        kind: 'strength',
        text: 'Recent cabinets, counters and appliances.',
      },
      {
        photoId: photoId(4),
        room: 'bathroom',
        kind: 'check',
        text: 'Worn seal along the shower base.',
      },
      {
        photoId: photoId(0),
        room: 'exterior',
        kind: 'concern',
        text: 'Lifted shingles above the garage.',
      },
    ],
    notSeen: ['Basement', 'Furnace and water heater'],
    valuation: {
      method: 'sales',
      salesCount: 214,
      coveragePct: 80,
      typicalSqft: 1750,
      steps: [
        { kind: 'typical', amount: 414000 },
        { kind: 'size', amount: -24000 },
        { kind: 'condition', amount: 10000 },
      ],
    },
  },
  investment: {
    monthlyRent: 2500,
    annualExpenses: 10500,
    downPaymentPct: 20,
    interestRatePct: 7,
    loanTermYears: 30,
    vacancyPct: 5,
    expensePct: 35,
    capRatePct: 4.5,
    cashOnCashPct: -8.2,
    roi5yrPct: 35.6,
  },
  valuePoints: HISTORY.map((thousands, index) => ({
    year: 2016 + index,
    medianValue: thousands * 1000,
  })),
  hazards: [
    hazard('flood', 'Flood', 51, 'moderate'),
    hazard('fire', 'Fire', 34, 'low'),
    hazard('earthquake', 'Earthquake', 89, 'high'),
    hazard('wind', 'Wind', null, null),
    hazard('heat', 'Heat', 54, 'moderate'),
    hazard('other', 'Ice storm', 37, 'low'),
  ],
  schools: [
    {
      name: 'Alder Elementary',
      level: 'elementary',
      rating: 8,
      distanceMiles: 0.4,
    },
    {
      name: 'Foundry Middle School',
      level: 'middle',
      rating: null,
      distanceMiles: 1.1,
    },
    {
      name: 'Larkfield High School',
      level: 'high',
      rating: 6,
      distanceMiles: 1.9,
    },
  ],
  comparables: [
    {
      address: '12 Birch Way',
      soldPrice: 410000,
      soldDate: '2026-11-06',
      sqft: 1680,
      beds: 3,
      baths: 2,
    },
    {
      address: null,
      soldPrice: 389000,
      soldDate: '2026-09-18',
      sqft: 1490,
      beds: null,
      baths: null,
    },
  ],
  marketInsight: {
    trend: 'rising',
    yoyChangePct: 3,
    summary:
      'Mostly detached houses from the 1990s, which sell in about three weeks.',
  },
  renovationItems: [
    {
      id: 'repair-the-roof',
      item: 'Repair the roof',
      lowCost: 1200,
      highCost: 3000,
      priority: 'high',
      basis: 'One lifted patch of asphalt shingles.',
      photoId: photoId(0),
    },
    {
      id: 'repaint-inside',
      item: 'Repaint inside',
      lowCost: 3500,
      highCost: 6000,
      priority: 'low',
      basis: 'Walls and trim of the whole house.',
      photoId: null,
    },
  ],
  sources: {
    keyMetrics: fromRecords('County sales', '2026-12-20'),
    daysOnMarket: fromRecords('Listing survey', '2026-12-31'),
    investment: fromModel,
    valuePoints: fromRecords('Home value index', '2026-12-31'),
    hazards: {
      ...fromRecords('FEMA National Risk Index', '2025-12-31'),
      area: 'Lark County',
    },
    schools: fromRecords('School district list', '2026-09-01'),
    comparables: fromRecords('County sales', '2026-12-20'),
    marketInsight: fromRecords('Home value index', '2026-12-31'),
    marketSummary: fromModel,
    renovationItems: fromModel,
    photos: fromModel,
  },
  ...changes,
});
