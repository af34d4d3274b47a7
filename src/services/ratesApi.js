export const createRatesApi = ({ request }) => ({
  fetch: () => request('GET', '/rates'),
});
