import { z } from 'zod';

// Lower case, as PostgreSQL returns it: ids also name files.
export const uuid = z.guid().toLowerCase();

export const reportParams = z.object({ id: uuid });

/** The signed-in user and the report that the path names. */
export const reportRef = request => ({
  userId: request.session.user.id,
  reportId: request.params.id,
});
