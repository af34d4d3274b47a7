export const SAMPLE_LOGIN = {
  name: 'Maya Okafor',
  email: 'maya@example.com',
  detail: 'Has sample reports',
};

export const TEST_LOGINS = [
  SAMPLE_LOGIN,
  { name: 'Noah Lindqvist', email: 'noah@example.com', detail: 'Starts empty' },
];

/** Asks the dev server for a token that the real verifier will accept. */
export const fetchIdToken = async (serverUrl, email) => {
  const response = await fetch(`${serverUrl}/dev/id-token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email }),
  }).catch(() => null);
  if (!response?.ok) throw new Error('The dev server did not answer.');
  return (await response.json()).idToken;
};
