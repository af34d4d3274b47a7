import { returnsOf } from '@gablewise/core/investment';
import { fullAddress, streetLine } from '@gablewise/core/property';
import { shallow } from 'zustand/shallow';
import { fold } from './search';

// A record is the small part of a report that the list needs:
//   draft    work in progress: {status, form, property, photos, errorMessage}
//   summary  the finished report's headline; the rest is loaded when it opens
//   edits    the title, assumptions and budget, which the phone owns
// While its details are being edited, a report has a draft and a summary.

export const newRecord = (id, createdAt) => ({
  id,
  createdAt,
  draft: null,
  summary: null,
  edits: { assumptions: {}, budgetItems: [] },
  unsentEdits: null,
});

export const summarize = ({
  property,
  currency,
  analyzedAt,
  photos,
  keyMetrics,
  investment,
}) => {
  const { street, unit, city, region, postalCode, askingPrice } = property;
  return {
    property: { street, unit, city, region, postalCode, askingPrice },
    searchText: fold(fullAddress(property)),
    currency,
    analyzedAt,
    coverId: photos[0].id,
    keyMetrics: { estimatedValue: keyMetrics.estimatedValue },
    investment: investment && { monthlyRent: investment.monthlyRent },
  };
};

export const keysOf = ({ photos }) => photos.map(photo => photo.remoteKey);

/** Whether a report from the server is the result of this very draft. */
export const restsOn = (report, draft) =>
  shallow(report.property, draft.property) &&
  shallow(keysOf(report), keysOf(draft));

/** The assumptions that still mean the same once the report is analyzed again. */
export const carriedAssumptions = ({ summary, edits }, report) => {
  const { purchasePrice, monthlyRent, ...others } = edits.assumptions;
  if (summary?.currency !== report.currency) return others;
  const price =
    purchasePrice === summary.property.askingPrice
      ? report.property.askingPrice
      : purchasePrice;
  return {
    ...others,
    ...(price != null && { purchasePrice: price }),
    ...(monthlyRent != null && { monthlyRent }),
  };
};

export const isGenerating = ({ draft }) =>
  draft?.status === 'uploading' || draft?.status === 'analyzing';

export const statusOf = record =>
  record.summary && !isGenerating(record) ? 'ready' : record.draft.status;

export const addressOf = ({ summary, draft }) =>
  summary?.property ?? draft.form;

export const titleOf = record =>
  record.edits.title ?? (streetLine(addressOf(record)).trim() || 'New report');

export const dateOf = ({ summary, createdAt }) =>
  summary?.analyzedAt ?? createdAt;

export const coverIdOf = ({ summary, draft }) =>
  summary?.coverId ?? draft.photos[0]?.id;

export const capRateOf = ({ summary, edits }) =>
  summary && returnsOf(summary, edits.assumptions)?.capRatePct;

export const searchTextOf = ({ summary, draft, edits }) => {
  const address = summary?.searchText ?? fold(fullAddress(draft.form));
  return edits.title ? `${address} ${fold(edits.title)}` : address;
};
