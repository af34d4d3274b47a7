import { mapValues, oneLine } from '@gablewise/core/fields';
import { HAZARD_LABELS } from '@gablewise/core/hazards';
import { ASSUMPTIONS } from '@gablewise/core/investment';
import {
  FINDING_LABELS,
  PRIORITY_LABELS,
  ROOM_LABELS,
  SCHOOL_LEVEL_LABELS,
} from '@gablewise/core/labels';
import { MAX_PHOTOS } from '@gablewise/core/limits';
import { PROPERTY_NUMBERS } from '@gablewise/core/property';
import { z } from 'zod';
import { AnalysisFailure } from './failures.js';

const shorten = (line, most) =>
  line.length > most ? `${oneLine(line.slice(0, most - 1))}…` : line;
const text = most =>
  z
    .string()
    .overwrite(value => shorten(oneLine(value), most))
    .min(1)
    .max(most);
const oneOf = labels => z.enum(Object.keys(labels));
const within = ({ min, max }) => z.number().min(min).max(max);
const whole = (min, max) => z.int().min(min).max(max);
const listOf = (shape, most) => z.array(z.object(shape)).max(most);

const price = within(ASSUMPTIONS.purchasePrice);
const cost = within({ ...ASSUMPTIONS.purchasePrice, min: 0 });
const photoNumber = whole(1, MAX_PHOTOS);

// In the order in which the model should think: look first, then judge, then price.
const ASKED = {
  photos: listOf({ photo: photoNumber, room: oneOf(ROOM_LABELS) }, MAX_PHOTOS),
  findings: listOf(
    { photo: photoNumber, kind: oneOf(FINDING_LABELS), text: text(240) },
    40,
  ),
  notSeen: z.array(text(80)).max(12),
  conditionScore: whole(1, 10),
  notes: text(900),
  renovationItems: listOf(
    {
      item: text(80),
      photo: photoNumber.nullable().default(null),
      basis: text(240),
      priority: oneOf(PRIORITY_LABELS),
      lowCost: cost,
      highCost: cost,
    },
    20,
  ).refine(items => items.every(item => item.lowCost <= item.highCost)),
  estimatedSqft: within(PROPERTY_NUMBERS.sqft),
  value: z
    .object({ valueLow: price, estimatedValue: price, valueHigh: price })
    .refine(
      value =>
        value.valueLow <= value.estimatedValue &&
        value.estimatedValue <= value.valueHigh,
    ),
  monthlyRent: within({ ...ASSUMPTIONS.monthlyRent, min: 1 }),
  daysOnMarket: whole(0, 2000),
  valuePoints: listOf({ year: whole(1900, 2200), medianValue: price }, 40),
  hazards: listOf(
    { kind: oneOf(HAZARD_LABELS), score: whole(0, 100), summary: text(240) },
    6,
  ),
  yoyChangePct: within(ASSUMPTIONS.appreciationPct),
  marketSummary: text(700),
};

// The interface can carry these, but no vision model is asked for them.
const NEVER_ASKED = {
  schools: listOf(
    {
      name: text(120),
      level: oneOf(SCHOOL_LEVEL_LABELS),
      rating: whole(1, 10).nullable(),
      distanceMiles: within({ min: 0, max: 100 }),
    },
    30,
  ),
  comparables: listOf(
    {
      address: text(160),
      soldPrice: price,
      soldDate: z.iso.date(),
      sqft: within(PROPERTY_NUMBERS.sqft),
      beds: within(PROPERTY_NUMBERS.beds),
      baths: within(PROPERTY_NUMBERS.baths),
    },
    20,
  ),
};

export const REPLY_JSON_SCHEMA = z.toJSONSchema(
  z.object({
    showsProperty: z.boolean(),
    ...mapValues(ASKED, section => section.nullable()),
  }),
  { override: ({ jsonSchema: part }) => delete part.default },
);

// One malformed section is dropped and the rest stands, except for the value.
const replySchema = z.object({
  showsProperty: z.boolean(),
  ...mapValues({ ...ASKED, ...NEVER_ASKED }, section =>
    section.transform(value => (value.length === 0 ? null : value)).catch(null),
  ),
  value: ASKED.value.nullable(),
});

/** The JSON in a model's text, less any reasoning block or code fence. */
export const parseReplyText = content => {
  try {
    return JSON.parse(
      content
        .replace(/^\s*<think>.*?<\/think>/s, '')
        .trim()
        .replace(/^```(?:json)?(.*)```$/is, '$1'),
    );
  } catch {
    throw new AnalysisFailure('unreadable', 'not JSON');
  }
};

export const validateReply = reply => {
  if (reply?.showsProperty === false) throw new AnalysisFailure('no_property');
  const { data, error } = replySchema.safeParse(reply);
  if (data) return data;
  const [{ code, path }] = error.issues;
  throw new AnalysisFailure(
    code === 'custom' ? 'broken_range' : 'unreadable',
    path.join('.'),
  );
};
