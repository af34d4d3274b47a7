import { randomUUID } from 'node:crypto';

/** Calls the HTTP API as a phone does. Every reply is {status, headers, body}. */
export const createApiCaller = (serverUrl, token) => {
  const call = async (method, route, content) => {
    const isJson = content && !(content instanceof FormData);
    const response = await fetch(serverUrl + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(content) : content,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status,
      headers,
      body: /json/.test(headers.get('content-type'))
        ? JSON.parse(bytes)
        : bytes,
    };
  };

  const upload = (reportId, bytes, photoId = randomUUID()) => {
    const form = new FormData();
    form.append('photoId', photoId);
    form.append(
      'photo',
      new Blob([bytes], { type: 'image/jpeg' }),
      'photo.jpg',
    );
    return call('POST', `/reports/${reportId}/photos`, form);
  };

  const uploadAll = (reportId, photos) =>
    Promise.all(
      photos.map(async photo => (await upload(reportId, photo)).body.remoteKey),
    );

  const analyze = (reportId, address, photoKeys) =>
    call('POST', `/reports/${reportId}/analyze`, { address, photoKeys });

  const generate = async (address, photos) => {
    const reportId = randomUUID();
    return (await analyze(reportId, address, await uploadAll(reportId, photos)))
      .body;
  };

  return { token, call, upload, uploadAll, analyze, generate };
};

export const signInWith = async (serverUrl, idToken) => {
  const { body } = await createApiCaller(serverUrl).call(
    'POST',
    '/auth/google',
    { idToken },
  );
  return { ...createApiCaller(serverUrl, body.token), user: body.user };
};
