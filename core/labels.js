export const ROOM_LABELS = {
  exterior: 'Exterior',
  living: 'Living room',
  kitchen: 'Kitchen',
  dining: 'Dining room',
  bedroom: 'Bedroom',
  bathroom: 'Bathroom',
  basement: 'Basement',
  utility: 'Utility',
  garage: 'Garage',
  yard: 'Yard',
  other: 'Other',
};

export const FINDING_LABELS = {
  strength: 'Strength',
  check: 'Check',
  concern: 'Concern',
};

export const PROPERTY_TYPE_LABELS = {
  house: 'House',
  townhouse: 'Townhouse',
  condo: 'Condo',
  multifamily: 'Multi-family',
  manufactured: 'Manufactured',
};

export const SCHOOL_LEVEL_LABELS = {
  elementary: 'Elementary',
  middle: 'Middle',
  high: 'High',
};

export const PRIORITY_LABELS = { high: 'High', medium: 'Medium', low: 'Low' };

export const FINDING_TONES = {
  strength: 'good',
  check: 'caution',
  concern: 'danger',
};
