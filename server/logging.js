// A URL can hold a link's token, and an error's other fields can hold whole rows.
export const SAFE_SERIALIZERS = {
  req: request => ({ method: request.method, route: request.routeOptions.url }),
  err: ({ name, code, stack }) => ({ type: name, code, stack }),
};
