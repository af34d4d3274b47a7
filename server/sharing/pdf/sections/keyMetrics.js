import {
  FINDING_LABELS,
  FINDING_TONES,
  ROOM_LABELS,
} from '@gablewise/core/labels';
import { describeEvidence, describeSteps } from '@gablewise/core/valuationText';
import { condition, daysOnMarket, pricePerArea, sourceOf } from '../figures.js';
import { fixed, row, snug, stack } from '../layout.js';
import {
  amountRow,
  chip,
  inPairs,
  line,
  list,
  lossColor,
  panel,
  subheading,
  tiles,
  titled,
  totalRow,
} from '../parts.js';
import { numberByRoom, picture } from '../photos.js';
import { text, TYPE } from '../text.js';

const stepRow = ({ label, detail, amount, amountText }, index) =>
  amountRow(
    titled(label, detail),
    amountText,
    index > 0 && amount > 0 ? 'good' : lossColor(amount),
  );

const findings = (report, pictures) => {
  const photos = numberByRoom(report.photos);
  return report.keyMetrics.findings.map(
    ({ photoId, room, kind, text: words }) =>
      row([
        fixed(76, picture(pictures.get(photoId), 57)),
        stack(
          [
            line(
              [
                snug(text(ROOM_LABELS[room], TYPE.strong)),
                chip(FINDING_LABELS[kind], FINDING_TONES[kind]),
              ],
              6,
            ),
            text(words, TYPE.body, { size: 8.5 }),
            text(photos.find(({ id }) => id === photoId).caption, TYPE.small),
          ],
          3,
        ),
      ]),
  );
};

export const keyMetrics = ({ report, display, pictures }) => {
  const { estimatedValue, notes, notSeen } = report.keyMetrics;
  const value = display.money(estimatedValue);
  return {
    answer: { label: 'Estimated value', figure: value },
    groups: [
      tiles([
        pricePerArea(report, display),
        daysOnMarket(report),
        condition(report),
      ]),
      stack(
        list(subheading('How we got here'), [
          ...describeSteps(report, display).map(stepRow),
          totalRow('Estimated value', value),
        ]),
      ),
      list(
        subheading('What the photos show', chip('Estimate')),
        [notes && text(notes), ...inPairs(findings(report, pictures))].filter(
          Boolean,
        ),
      ),
      notSeen.length > 0 &&
        panel(titled('Not seen in the photos', notSeen.join(' · '))),
    ],
    sources: [
      `Value: ${describeEvidence(report)}`,
      sourceOf('Days on market', report.sources.daysOnMarket),
      sourceOf('Photo analysis', report.sources.photos),
    ],
  };
};
