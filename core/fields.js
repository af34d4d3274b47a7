import { z } from 'zod';
import { formatNumber } from './format.js';

// PostgreSQL refuses NUL and lone surrogates; direction overrides disguise text.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

export const oneLine = text =>
  text.replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim();

const line = (label, most) =>
  z
    .string(`Enter the ${label}.`)
    .overwrite(oneLine)
    .max(most, `Keep the ${label} to ${most} characters.`);

export const requiredLine = (label, most) =>
  line(label, most).min(1, `Enter the ${label}.`);

export const optionalLine = (label, most) =>
  line(label, most)
    .nullish()
    .transform(text => text || null);

export const boundedNumber = ({ label, min, max, integer }) => {
  const message = `${label} must be a ${integer ? 'whole ' : ''}number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return (integer ? z.int(message) : z.number(message))
    .min(min, message)
    .max(max, message);
};

export const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );
