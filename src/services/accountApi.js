export const createAccountApi = ({ request }) => ({
  signIn: idToken => request('POST', '/auth/google', { data: { idToken } }),
  signOut: () => request('DELETE', '/auth/session'),
  remove: () => request('DELETE', '/account'),
});
