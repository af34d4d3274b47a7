import { z } from 'zod';
import { optionalLine, requiredLine } from './fields.js';

const INVALID_EMAIL = 'Enter a valid email, such as name@example.com.';

/** What the server needs to address an e-mail. */
export const recipientSchema = z.object({
  name: requiredLine('name', 80),
  company: optionalLine('company', 80),
  email: z
    .string(INVALID_EMAIL)
    .trim()
    .toLowerCase()
    .max(254, INVALID_EMAIL)
    .pipe(z.email(INVALID_EMAIL)),
});

export const lenderSchema = recipientSchema.extend({
  note: z
    .string()
    .trim()
    .max(500, 'Keep the note to 500 characters.')
    .nullish(),
});
