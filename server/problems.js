import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_PHOTOS,
} from '@gablewise/core/limits';

// Every refusal that the API makes. Each message is fit to show to a user.
const CATALOGUE = {
  invalid_request: [400, 'That request could not be read.'],
  signed_out: [401, 'Your session has ended. Sign in again.'],
  sign_in_refused: [401, 'Google did not confirm that sign-in. Try again.'],
  not_found: [404, 'That could not be found. It may have been deleted.'],
  photo_missing: [404, 'A photo is not on the server. Upload it again.'],
  too_many_photos: [409, `A report can have at most ${MAX_PHOTOS} photos.`],
  not_ready: [409, 'This report is not ready yet.'],
  report_changed: [
    409,
    'This report has been analyzed again since. Check it, then try again.',
  ],
  request_too_large: [413, 'That request is too large.'],
  photo_too_large: [
    413,
    `That photo is over ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`,
  ],
  too_many_pixels: [
    413,
    `That photo is over ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
  ],
  not_an_image: [415, 'That file is not a JPEG, PNG or WebP image.'],
  damaged_image: [422, 'That image is damaged or incomplete.'],
  rate_limited: [429, 'Too many requests. Try again in a minute.'],
  server_error: [500, 'Something went wrong on our side. Try again.'],
  google_unreachable: [503, 'Google could not be reached. Try again shortly.'],
  storage_unavailable: [
    503,
    'Photos cannot be stored right now. Try again shortly.',
  ],
};

export class Problem extends Error {
  constructor(code, { message, headers = {}, cause } = {}) {
    const [statusCode, standardMessage] = CATALOGUE[code];
    super(message ?? standardMessage, { cause });
    Object.assign(this, { code, statusCode, headers });
  }
}

// Our own rules speak in sentences; zod's messages are not fit to show.
const describeIssue = ({ instancePath, message }) =>
  message.endsWith('.')
    ? message
    : `The request's ${instancePath.slice(1).replaceAll('/', '.') || 'body'} is missing or not valid.`;

const asProblem = error => {
  if (error instanceof Problem) return error;
  if (error.validation) {
    return new Problem('invalid_request', {
      message: describeIssue(error.validation[0]),
    });
  }
  if (error.statusCode === 413) return new Problem('request_too_large');
  if (error.statusCode === 429) return new Problem('rate_limited');
  return new Problem(
    error.statusCode < 500 ? 'invalid_request' : 'server_error',
    { cause: error },
  );
};

export const replyWithProblem = (error, request, reply) => {
  const { statusCode, code, message, headers, cause } = asProblem(error);
  if (statusCode >= 500) request.log.error({ err: cause }, code);
  return reply
    .code(statusCode)
    .headers(headers)
    .send({ error: { code, message } });
};
