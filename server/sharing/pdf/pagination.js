const SPLIT_SECTION_COST = 0.15;
const NEAR_EMPTY = 0.4;

const costOfPage = (filled, isLast) =>
  (isLast ? 0 : (1 - filled) ** 2) + 10 * Math.max(0, NEAR_EMPTY - filled);

/**
 * Shares parts of {height, gap, opensSection} among pages, as lists of
 * {part, y}. It weighs all breaks together, so that sections stay whole where
 * they can and no page is left nearly empty. A page that starts inside a
 * section keeps `continuedHeight` free at its top.
 */
export const paginate = (parts, { pageHeight, continuedHeight }) => {
  const bestFrom = { [parts.length]: { cost: 0, pages: [] } };
  for (let first = parts.length - 1; first >= 0; first--) {
    const { opensSection, gap } = parts[first];
    const page = [];
    let bottom = (opensSection ? 0 : continuedHeight) - gap;
    for (const part of parts.slice(first)) {
      const y = bottom + part.gap;
      bottom = y + part.height;
      if (bottom > pageHeight && page.length > 0) break;
      page.push({ part, y });
      const rest = bestFrom[first + page.length];
      const cost =
        rest.cost +
        costOfPage(bottom / pageHeight, rest.pages.length === 0) +
        (opensSection ? 0 : SPLIT_SECTION_COST);
      if (cost <= (bestFrom[first]?.cost ?? Infinity)) {
        bestFrom[first] = { cost, pages: [[...page], ...rest.pages] };
      }
    }
  }
  return bestFrom[0].pages;
};
