export const HAZARD_LABELS = {
  flood: 'Flood',
  fire: 'Fire',
  earthquake: 'Earthquake',
  wind: 'Wind',
  heat: 'Heat',
  other: 'Other',
};

export const hazardLevel = score => {
  if (score == null) return null;
  if (score >= 70) return 'high';
  return score >= 40 ? 'moderate' : 'low';
};
