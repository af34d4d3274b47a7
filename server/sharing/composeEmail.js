import { isDeepStrictEqual } from 'node:util';
import { createDisplay } from '@gablewise/core/display';
import { formatDate } from '@gablewise/core/format';
import { DEFAULT_FINANCING, returnsOf } from '@gablewise/core/investment';
import {
  describeAssumptions,
  describeReturns,
} from '@gablewise/core/investmentText';
import { LINK_DAYS } from '@gablewise/core/limits';
import { DISCLAIMER } from '@gablewise/core/notices';
import { fullAddress, placeLine } from '@gablewise/core/property';
import { describeEvidence, rangeLabel } from '@gablewise/core/valuationText';
import { loadTemplate } from '../templates.js';

const fillHtml = loadTemplate(new URL('email.hbs', import.meta.url));

const figuresOf = ({ report, sender }, display) => {
  const { keyMetrics, property } = report;
  const returns = returnsOf(report);
  const assumptions = describeAssumptions(report, display);
  const typed = assumptions
    .filter(({ originalText }) => originalText)
    .map(({ label, text, originalText }) => ({
      label,
      text,
      note: `Entered by ${sender.name} (original: ${originalText})`,
    }));
  const isEdited = !isDeepStrictEqual(returns, returnsOf(report, {}));
  const [rent, ...ratios] = returns ? describeReturns(returns, display) : [];
  const isRentTyped = typed.some(({ label }) => label === rent?.label);
  const computed = [
    rent &&
      !isRentTyped && { label: `${rent.label} (Estimate)`, text: rent.text },
    ...ratios.map(({ label, text, aside }) => ({
      label: `${label} (${isEdited ? "sender's assumptions" : 'Estimate'})`,
      text,
      note: aside,
    })),
    returns && {
      label: 'Assumptions',
      text: isEdited ? `Set by ${sender.name}` : 'Standard',
      note: assumptions
        .filter(({ key }) => key in DEFAULT_FINANCING)
        .map(({ label, text }) => `${label} ${text}`)
        .join(' · '),
    },
  ];

  return [
    {
      label: rangeLabel(keyMetrics),
      text: `${display.money(keyMetrics.valueLow)} – ${display.money(keyMetrics.valueHigh)}`,
    },
    property.askingPrice && {
      label: 'Asking price',
      text: display.money(property.askingPrice),
    },
    property.sqft && { label: 'Floor area', text: display.area(property.sqft) },
    keyMetrics.conditionScore && {
      label: 'Condition (Estimate)',
      text: `${keyMetrics.conditionScore} / 10`,
    },
    ...typed,
    ...computed,
  ].filter(Boolean);
};

const asText = ({
  greeting,
  intro,
  title,
  address,
  value,
  figures,
  url,
  expiry,
  replyHint,
  smallPrint,
}) =>
  [
    greeting,
    intro,
    `${title}\n${address}`,
    [
      `Estimated value: ${value}`,
      ...figures.map(
        ({ label, text, note }) =>
          `${label}: ${text}${note ? ` (${note})` : ''}`,
      ),
    ].join('\n'),
    `Open the full report (PDF):\n${url}`,
    `${expiry} ${replyHint}`,
    smallPrint,
  ].join('\n\n');

export const composeEmail = (recipient, { snapshot, url, expiresAt }) => {
  const { report, sender } = snapshot;
  const display = createDisplay(snapshot.display);
  const content = {
    greeting: `Hello ${recipient.name},`,
    intro: `${sender.name} (${sender.email}) has sent you a property report.`,
    title: report.title,
    address: placeLine(report.title, report.property),
    value: display.money(report.keyMetrics.estimatedValue),
    figures: figuresOf(snapshot, display),
    url,
    expiry: `The link expires in ${LINK_DAYS} days, on ${formatDate(expiresAt)}.`,
    replyHint: `Reply to this email to reach ${sender.name}.`,
    smallPrint: [describeEvidence(report), display.conversionNote, DISCLAIMER]
      .filter(Boolean)
      .join(' '),
  };
  return {
    fromName: `${sender.name} via Gablewise`,
    to: { name: recipient.name, address: recipient.email },
    replyTo: { name: sender.name, address: sender.email },
    subject: `Property report: ${fullAddress(report.property)}`,
    text: asText(content),
    html: fillHtml(content),
  };
};
