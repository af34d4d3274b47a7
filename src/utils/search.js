/** Lower case with no accents or punctuation, so that "Peña," finds "pena". */
export const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[,#]/g, ' ')
    .toLowerCase();

/** Tests folded text for every word of the query, in any order. */
export const matcherFor = query => {
  const words = fold(query).split(/\s+/);
  return folded => words.every(word => folded.includes(word));
};
