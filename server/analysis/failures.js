export const FAILURE_MESSAGES = {
  unreadable: 'The analysis came back unreadable. Try again.',
  cut_off: 'The analysis was cut off before it finished. Try again.',
  broken_range:
    'The analysis gave a value outside its own range, so it was not used. Try again.',
  no_property:
    'These photos do not show a property. Use photos of the home, inside and out.',
  no_value:
    'No value could be estimated for this address. Check the address, add the floor area and try again.',
  too_many_photos:
    'The analysis service could not take in this many photos. Remove some and try again.',
  refused: 'The analysis service refused the request. Try again later.',
  unavailable:
    'The analysis service is busy or unreachable. Try again in a few minutes.',
  too_slow: 'The analysis took too long. Try again.',
  unexpected: 'Something went wrong during the analysis. Try again.',
};

/** Fails a report. `detail` is for the log, and never holds a user's words. */
export class AnalysisFailure extends Error {
  constructor(code, detail) {
    super(FAILURE_MESSAGES[code]);
    Object.assign(this, { code, detail });
  }
}
