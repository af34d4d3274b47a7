import { countOf, formatDate, formatPercent } from './format.js';
import { postalArea } from './postalCode.js';
import { changePct } from './market.js';

export const NO_SALES = 'No recent recorded sales for this postal code.';

const againstHome = gapPct =>
  Math.abs(gapPct) < 0.5
    ? 'The same'
    : `${formatPercent(Math.abs(gapPct), { digits: 0 })} ${gapPct > 0 ? 'more' : 'less'}`;

/** A comparable sale in words; what its record lacks is null. */
export const describeComparable = (sale, { property, keyMetrics }, display) => {
  const pricePerSqft = sale.sqft ? sale.soldPrice / sale.sqft : null;
  return {
    name: sale.address ?? `A home in ${postalArea(property)}`,
    price: display.money(sale.soldPrice),
    sold: `Sold ${formatDate(sale.soldDate)}`,
    facts: [
      sale.beds != null && countOf(sale.beds, 'bed'),
      sale.baths != null && countOf(sale.baths, 'bath'),
      sale.sqft && display.area(sale.sqft),
    ]
      .filter(Boolean)
      .join(' · '),
    pricePerSqft,
    perArea:
      pricePerSqft &&
      `${display.pricePerArea(pricePerSqft)} per ${display.areaUnit}`,
    againstHome:
      pricePerSqft && keyMetrics.pricePerSqft
        ? `${againstHome(changePct(keyMetrics.pricePerSqft, pricePerSqft))} per ${display.areaUnit}`
        : null,
  };
};
