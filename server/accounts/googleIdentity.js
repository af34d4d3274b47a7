import { oneLine } from '@gablewise/core/fields';
import { errors, jwtVerify } from 'jose';
import { Problem } from '../problems.js';

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

/** Who a Google ID token stands for, once it is proven to be for this app. */
export const verifyGoogleIdToken = async ({ google, now }, idToken) => {
  const findKey = (header, token) =>
    google.keys(header, token).catch(cause => {
      const badToken =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw badToken ? cause : new Problem('google_unreachable', { cause });
    });

  const { payload } = await jwtVerify(idToken, findKey, {
    algorithms: ['RS256'],
    issuer: ISSUERS,
    audience: google.clientIds,
    requiredClaims: ['aud', 'exp', 'sub', 'email'],
    currentDate: now(),
  }).catch(error => {
    throw error instanceof Problem ? error : new Problem('sign_in_refused');
  });
  if (payload.email_verified !== true) throw new Problem('sign_in_refused');

  return {
    subject: payload.sub,
    email: payload.email,
    displayName: oneLine(payload.name ?? '') || payload.email,
  };
};
