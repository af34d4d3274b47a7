import { z } from 'zod';
import { findCountry } from './countries.js';
import {
  boundedNumber,
  mapValues,
  optionalLine,
  requiredLine,
} from './fields.js';
import { PROPERTY_TYPE_LABELS } from './labels.js';
import { isTypedPostalCode } from './postalCode.js';

export const PROPERTY_NUMBERS = {
  beds: { label: 'Beds', min: 0, max: 30, integer: true },
  baths: { label: 'Baths', min: 0, max: 30 },
  sqft: { label: 'Floor area', min: 100, max: 50_000 },
  askingPrice: { label: 'Asking price', min: 1000, max: 1e12 },
  yearBuilt: { label: 'Year built', min: 1000, max: 2100, integer: true },
  lotSqft: { label: 'Lot size', min: 100, max: 500_000_000 },
};

/** A home as the user describes it. Whatever is left blank becomes null. */
export const propertySchema = z
  .object({
    street: requiredLine('street address', 120),
    unit: optionalLine('unit', 20),
    city: requiredLine('city', 80),
    region: optionalLine('state or region', 80),
    postalCode: requiredLine('postal code', 12),
    country: z
      .string('Choose a country.')
      .trim()
      .toUpperCase()
      .refine(findCountry, 'Give the country as a two-letter ISO code.'),
    propertyType: z
      .enum(Object.keys(PROPERTY_TYPE_LABELS))
      .nullable()
      .default(null),
    ...mapValues(PROPERTY_NUMBERS, rule =>
      boundedNumber(rule).nullable().default(null),
    ),
  })
  .refine(
    ({ country, postalCode }) =>
      postalCode === '' || isTypedPostalCode(country, postalCode),
    { path: ['postalCode'], error: 'Check the postal code.' },
  );

export const streetLine = ({ street, unit }) => {
  if (!unit) return street;
  return /^(#|[a-z]{3})/i.test(unit)
    ? `${street} ${unit}`
    : `${street} #${unit}`;
};

export const cityLine = ({ city, region }) =>
  [city, region].filter(Boolean).join(', ');

const localityLine = property =>
  `${cityLine(property)} ${property.postalCode ?? ''}`.trim();

export const fullAddress = property =>
  `${streetLine(property)}, ${localityLine(property)}`;

/** The line under a report's title, which does not repeat it. */
export const placeLine = (title, property) =>
  title === streetLine(property)
    ? localityLine(property)
    : fullAddress(property);
