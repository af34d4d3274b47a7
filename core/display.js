import {
  currencySymbol,
  formatCompactMoney,
  formatDate,
  formatMoney,
  formatNumber,
} from './format.js';

export const UNITS = {
  sqft: { areaUnit: 'sq ft', perSqft: 1, distanceUnit: 'mi', perMile: 1 },
  sqm: {
    areaUnit: 'm²',
    perSqft: 0.09290304,
    distanceUnit: 'km',
    perMile: 1.609344,
  },
};

const exchangeRate = (rates, from, to) =>
  from !== to && rates?.rates[from] && rates.rates[to]
    ? rates.rates[to] / rates.rates[from]
    : null;

// A figure that was rounded must not gain precision from an exchange rate.
const figuresOf = value =>
  Number.isInteger(value)
    ? Math.max(3, String(Math.abs(value)).replace(/0+$/, '').length)
    : Infinity;

/**
 * Shows a report's figures (its own currency, square feet, miles) in the
 * user's units. `rates` is {asOf, source, rates: {USD: 1.18, EUR: 1}}; with no
 * rate for the pair, money stays in the report's currency.
 */
export const createDisplay = ({ reportCurrency, units, currency, rates }) => {
  const { areaUnit, perSqft, distanceUnit, perMile } = UNITS[units ?? 'sqft'];
  const foundRate = exchangeRate(rates, reportCurrency, currency);
  const rate = foundRate ?? 1;
  const shownCurrency = foundRate ? currency : reportCurrency;
  const convert = value =>
    Number((value * rate).toPrecision(Math.min(15, figuresOf(value))));
  // Asking for digits asks for the exact sum.
  const money = (value, options) =>
    formatMoney(
      options?.digits == null ? convert(value) : value * rate,
      shownCurrency,
      options,
    );
  const shownRate = formatNumber(Number(rate.toPrecision(5)), 10);

  return {
    currency: shownCurrency,
    symbol: currencySymbol(shownCurrency),
    rate,
    convert,
    areaUnit,
    perSqft,
    money,
    compactMoney: value => formatCompactMoney(value * rate, shownCurrency),
    area: sqft => `${formatNumber(sqft * perSqft)} ${areaUnit}`,
    pricePerArea: pricePerSqft => money(pricePerSqft / perSqft),
    distance: miles => `${(miles * perMile).toFixed(1)} ${distanceUnit}`,
    conversionNote: foundRate
      ? `Converted at 1 ${reportCurrency} = ${shownRate} ${shownCurrency}, the rate of ${formatDate(rates.asOf)}.`
      : null,
  };
};
