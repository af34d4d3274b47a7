const SPLIT_SECTION_COST = 0.3;
const NEAR_EMPTY = 0.4;

// Space left over looks worst where the section goes on overleaf.
const costOfPage = (filled, next) => {
  const sparseness = 10 * Math.max(0, NEAR_EMPTY - filled);
  if (!next) return sparseness;
  const slack = (1 - filled) ** 2;
  return (
    sparseness + (next.opensSection ? slack : SPLIT_SECTION_COST + 4 * slack)
  );
};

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
        rest.cost + costOfPage(bottom / pageHeight, parts[first + page.length]);
      if (cost <= (bestFrom[first]?.cost ?? Infinity)) {
        bestFrom[first] = { cost, pages: [[...page], ...rest.pages] };
      }
    }
  }
  return bestFrom[0].pages;
};
