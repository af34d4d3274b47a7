import { parseArgs } from 'node:util';
import { countOf, formatDate, formatPercent } from '@gablewise/core/format';
import { readRecords } from '../records/readRecords.js';
import { replaySales, summarize } from './backtest.js';

const USAGE =
  'Usage: npm run backtest -- FILE [--json] [--share 0.1] [--country US]';
const HELP = `${USAGE}

Values the newest sales in FILE week by week, from earlier sales only, and
compares the values with the prices. It needs no database.

  --share PART    The part of the sales to value (default: 0.1)
  --country CODE  The sales' country, as a two-letter ISO code (default: US)
  --json          Print the figures as JSON`;

const OPTIONS = {
  share: { type: 'string', default: '0.1' },
  country: { type: 'string', default: 'US' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

// As in an import, a repeated row counts once and the rows' order not at all.
const readSales = async (file, country) => {
  const rows = new Set();
  const options = { kind: 'sales', file, country, now: new Date() };
  for await (const sale of readRecords(options)) rows.add(JSON.stringify(sale));
  return [...rows].sort().map(row => ({ source: file, ...JSON.parse(row) }));
};

const describe = (figures, replayed) => {
  const [start] = replayed.map(({ sale }) => sale.soldOn).sort();
  const leftOut = replayed.length - figures.count;
  return [
    `Valued ${countOf(figures.count, 'sale')} from ${formatDate(start)} on, each week from earlier sales only.`,
    `  Median error           ${formatPercent(figures.medianErrorPct)}`,
    `  Baseline median error  ${formatPercent(figures.baselineMedianErrorPct)} (the postal code's median price per area)`,
    `  Within 10%             ${formatPercent(figures.within10Pct)}`,
    `  Median value ÷ price   ${figures.medianRatio.toFixed(3)}`,
    `  Inside the range       ${formatPercent(figures.coveragePct)}`,
    `Left out ${countOf(leftOut, 'sale')} with too few earlier sales nearby.`,
  ].join('\n');
};

const run = async ({ values, positionals }) => {
  if (values.help) return HELP;
  if (positionals.length !== 1) throw new Error(USAGE);
  const share = Number(values.share.replace(',', '.'));
  if (!(share > 0 && share < 1)) {
    throw new Error('--share must be between 0 and 1, such as 0.4.');
  }

  const sales = await readSales(positionals[0], values.country.toUpperCase());
  const replayed = replaySales(sales, share);
  const valued = replayed.filter(({ appraisal }) => appraisal);
  if (valued.length === 0) {
    throw new Error(
      `Too few sales to test. The file has ${countOf(sales.length, 'usable sale')}, and none of the newest has enough earlier sales nearby.`,
    );
  }
  const figures = summarize(valued);
  return values.json ? JSON.stringify(figures) : describe(figures, replayed);
};

try {
  const args = parseArgs({ options: OPTIONS, allowPositionals: true });
  console.log(await run(args));
} catch ({ code, message }) {
  const isMisuse = code?.startsWith('ERR_PARSE_ARGS');
  console.error(isMisuse ? `${message.split(/\.\s/)[0]}.\n${USAGE}` : message);
  process.exitCode = 1;
}
