import moment from 'moment';

const ROOMS = [
  'exterior',
  'kitchen',
  'living',
  'bedroom',
  'bathroom',
  'dining',
  'yard',
  'bedroom',
  'utility',
];
const HISTORY = [
  198, 207, 221, 236, 250, 268, 283, 291, 312, 352, 381, 374, 383, 394, 406,
];

const rows = (keys, ...values) =>
  values.map(row =>
    Object.fromEntries(keys.map((key, index) => [key, row[index]])),
  );

/** The same analysis for any home, with every section filled. */
export const sampleReply = ({ photos, today }) => {
  const daysAgo = days =>
    moment(today).subtract(days, 'days').format('YYYY-MM-DD');
  return {
    showsProperty: true,
    photos: photos.map((_, index) => ({
      photo: index + 1,
      room: ROOMS[index % ROOMS.length],
    })),
    findings: rows(
      ['photo', 'kind', 'text'],
      [2, 'strength', 'Sample: recent cabinets, counters and appliances.'],
      [3, 'strength', 'Sample: wood floors in good order.'],
      [5, 'check', 'Sample: worn seal along the shower base.'],
      [1, 'concern', 'Sample: a few lifted shingles near the ridge.'],
    ),
    notSeen: ['Foundation', 'Electrical panel', 'Attic'],
    conditionScore: 7,
    notes:
      'Sample analysis: no model looked at these photos. It describes a well-kept home with a recent kitchen, an older bathroom and a roof that needs a small repair.',
    renovationItems: rows(
      ['item', 'photo', 'priority', 'lowCost', 'highCost', 'basis'],
      [
        'Repair the roof',
        1,
        'high',
        900,
        2400,
        'Sample: replace the lifted shingles and reseal the ridge.',
      ],
      [
        'Refresh the bathroom',
        5,
        'medium',
        6500,
        12000,
        'Sample: new shower surround, vanity and floor.',
      ],
      [
        'Repaint inside',
        4,
        'low',
        3500,
        6000,
        'Sample: walls, ceilings and trim throughout.',
      ],
      [
        'Add attic insulation',
        null,
        'low',
        1800,
        3200,
        'Sample: a common upgrade for a home of this age.',
      ],
    ),
    estimatedSqft: 1700,
    value: { valueLow: 360000, estimatedValue: 400000, valueHigh: 440000 },
    monthlyRent: 2500,
    daysOnMarket: 28,
    valuePoints: HISTORY.map((thousands, index) => ({
      year: moment(today).year() - HISTORY.length + index,
      medianValue: thousands * 1000,
    })),
    hazards: rows(
      ['kind', 'score', 'summary'],
      ['flood', 46, 'Sample: low streets nearby flood after heavy rain.'],
      ['fire', 22, 'Sample: little wild land borders the area.'],
      ['earthquake', 74, 'Sample: the region lies near active faults.'],
      ['wind', 31, 'Sample: damaging storms are rare.'],
      ['heat', 52, 'Sample: summers bring a few very hot weeks.'],
      ['other', 18, 'Sample: an ice storm comes every few years.'],
    ),
    yoyChangePct: 3,
    marketSummary:
      'Sample: mostly detached houses on modest lots. Few are for sale at a time, and those that are well kept sell within a month.',
    schools: rows(
      ['name', 'level', 'rating', 'distanceMiles'],
      ['Sample Elementary', 'elementary', 8, 0.4],
      ['Sample Middle School', 'middle', 6, 1.1],
      ['Sample High School', 'high', 7, 1.8],
    ),
    comparables: rows(
      ['address', 'soldPrice', 'soldDate', 'sqft', 'beds', 'baths'],
      ['12 Sample Street', 412000, daysAgo(34), 1760, 3, 2],
      ['88 Sample Avenue', 385000, daysAgo(71), 1590, 3, 1.5],
      ['5 Sample Court', 431000, daysAgo(118), 1920, 4, 2.5],
    ),
  };
};
