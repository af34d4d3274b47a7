// Above the 20 seconds for which the server may hold an analysis request.
const SLOW_CALL_MS = 30_000;

export const createReportsApi = ({ request, serverUrl, headers }) => ({
  listChanges: cursor =>
    request('GET', '/reports', { params: { cursor }, quietMs: SLOW_CALL_MS }),
  fetch: (id, signal) => request('GET', `/reports/${id}`, { signal }),
  edit: (id, data) => request('PATCH', `/reports/${id}`, { data }),
  remove: id => request('DELETE', `/reports/${id}`),

  uploadPhoto: (id, photoId, file, options) => {
    const data = new FormData();
    data.append('photoId', photoId);
    data.append('photo', file);
    return request('POST', `/reports/${id}/photos`, {
      ...options,
      data,
      quietMs: SLOW_CALL_MS,
    });
  },
  keepOnlyUploads: (id, photoIds) =>
    request('PUT', `/reports/${id}/photos`, { data: { photoIds } }),
  locatePhoto: (id, photoId) => ({
    url: `${serverUrl}/reports/${id}/photos/${photoId}`,
    headers,
  }),

  analyze: (id, data, signal) =>
    request('POST', `/reports/${id}/analyze`, {
      data,
      signal,
      quietMs: SLOW_CALL_MS,
    }),
});
