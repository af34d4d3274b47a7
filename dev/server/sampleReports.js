import sharp from 'sharp';
import { DRAWN_ROOMS } from '../rooms/index.js';

const LARKFIELD = {
  city: 'Larkfield',
  region: 'WA',
  country: 'US',
  propertyType: 'house',
};

// The first lies outside the invented town, so that it rests on the model alone.
const SAMPLE_HOMES = [
  {
    ...LARKFIELD,
    street: '1160 Harbor Street',
    city: 'Port Wren',
    region: 'OR',
    postalCode: '00350',
    beds: 3,
    baths: 2,
  },
  {
    ...LARKFIELD,
    street: '9 Larkspur Court',
    postalCode: '00420',
    beds: 2,
    baths: 1.5,
    sqft: 1180,
    yearBuilt: 1962,
  },
  {
    ...LARKFIELD,
    street: '27 Foundry Row',
    postalCode: '00419',
    beds: 4,
    baths: 2.5,
    sqft: 2460,
    yearBuilt: 2004,
    lotSqft: 8200,
  },
  {
    ...LARKFIELD,
    street: '418 Alder Lane',
    postalCode: '00418',
    beds: 3,
    baths: 2,
    sqft: 1840,
    yearBuilt: 1994,
    lotSqft: 6400,
    askingPrice: 469000,
  },
];

export const isSampleHome = ({ street, postalCode }) =>
  SAMPLE_HOMES.some(
    home => home.street === street && home.postalCode === postalCode,
  );

const toJpegs = rooms =>
  Promise.all(
    rooms.map(({ svg }) =>
      sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer(),
    ),
  );

/** Makes the sample reports through the API, once in an account's life. */
export const addSampleReports = async caller => {
  const { body } = await caller.call('GET', '/reports?limit=1');
  if (body.reports.length + body.deletedIds.length > 0) return;

  const [covers, interiors] = await Promise.all([
    toJpegs(DRAWN_ROOMS.filter(({ room }) => room === 'exterior')),
    toJpegs(DRAWN_ROOMS.filter(({ room }) => room !== 'exterior')),
  ]);
  for (const home of SAMPLE_HOMES)
    await caller.generate(home, [covers.pop(), ...interiors]);
};
