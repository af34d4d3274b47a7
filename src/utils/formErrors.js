/** A zod result's first message for each field, as Formik wants them. */
export const formErrors = ({ error }) =>
  Object.fromEntries(
    (error?.issues ?? [])
      .map(({ path, message }) => [path[0], message])
      .reverse(),
  );
