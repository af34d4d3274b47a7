import { z } from 'zod';
import { requiredLine } from './fields.js';
import { assumptionsSchema } from './investment.js';
import { MAX_TITLE_LENGTH } from './limits.js';

const titleSchema = requiredLine('report name', MAX_TITLE_LENGTH);

/** The ids of the renovation items that the user ticked. */
const budgetItemsSchema = z.array(requiredLine('item', 160)).max(100);

/** The parts of a report that the phone owns. */
export const reportEditsSchema = z
  .object({
    title: titleSchema,
    assumptions: assumptionsSchema,
    budgetItems: budgetItemsSchema,
  })
  .partial();
