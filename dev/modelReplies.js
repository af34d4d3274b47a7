export const MODEL_REPLIES = {
  valid: 'A full report',
  'missing-sections': 'Missing sections',
  'invalid-json': 'Invalid JSON',
  'bad-range': 'A broken value range',
  slow: 'Slow (25 seconds)',
};
