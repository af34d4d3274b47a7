import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import {
  describeHazards,
  describeHazardSource,
  hazardNotice,
} from '@gablewise/core/hazards';
import icons from '@mdi/js';
import { canvas, fixed, snug, space, stack } from '../layout.js';
import { chip, estimateChip, icon, line, list } from '../parts.js';
import { text, TYPE } from '../text.js';

const ICONS = {
  flood: icons.mdiWaves,
  fire: icons.mdiFire,
  earthquake: icons.mdiPulse,
  wind: icons.mdiWeatherWindy,
  heat: icons.mdiThermometer,
  other: icons.mdiAlertOutline,
};

const scoreBar = (score, tone) =>
  canvas(4, (doc, width) => {
    doc.roundedRect(0, 0, width, 4, 2).fill(COLORS.neutralFill);
    if (score)
      doc
        .roundedRect(0, 0, (width * score) / 100, 4, 2)
        .fill(COLORS[tone === 'caution' ? 'home' : tone]);
  });

const hazardRow = ({
  kind,
  name,
  score,
  levelLabel,
  tone,
  summary,
  question,
}) =>
  line(
    [
      icon(ICONS[kind], 24, tone),
      fixed(
        190,
        stack(
          [
            line(
              [
                text(name, TYPE.strong),
                score != null && snug(text(`${score} / 100`, TYPE.label)),
                chip(levelLabel, tone),
              ],
              6,
            ),
            scoreBar(score, tone),
          ],
          4,
        ),
      ),
      fixed(1, space()),
      stack(
        [
          text(summary, TYPE.body, { size: 8.5 }),
          text(`Ask: ${question}`, TYPE.small),
        ],
        2.5,
      ),
    ],
    8,
  );

export const hazards = ({ report }) => {
  if (!report.hazards) return null;
  const source = report.sources.hazards;
  const described = describeHazards(report);
  const [worst] = described;
  return {
    badge: estimateChip(source),
    answer: worst.score != null && {
      label: 'Highest risk here',
      figure: worst.name,
      color: worst.tone,
    },
    groups: [list(null, described.map(hazardRow), 6)],
    sources: [`Source: ${describeHazardSource(source)}`, hazardNotice(source)],
  };
};
