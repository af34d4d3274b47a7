import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { TEST_LOGINS } from '../testLogins.js';

const CLIENT_ID = 'gablewise-dev';

/** Signs ID tokens as Google does, with a key that lasts for one run. */
export const createTokenIssuer = async now => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    google: {
      keys: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
      clientIds: [CLIENT_ID],
    },
    issue: (email, claims) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: CLIENT_ID,
        sub: `dev:${email}`,
        exp: Math.floor(now() / 1000) + 3600,
        email,
        email_verified: true,
        name: TEST_LOGINS.find(login => login.email === email)?.name,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
};
