export const createSharesApi = ({ request }) => ({
  send: ({ id, reportId, lenderId, lender, view }) =>
    request('POST', `/reports/${reportId}/share`, {
      data: { shareId: id, lenderId, lender, ...view },
    }),
  cancel: ({ id, reportId }) =>
    request('DELETE', `/reports/${reportId}/share/${id}`),
  createLink: (reportId, view) =>
    request('POST', `/reports/${reportId}/link`, { data: view }),
});
