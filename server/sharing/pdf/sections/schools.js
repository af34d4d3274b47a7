import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { SCHOOL_LEVEL_LABELS } from '@gablewise/core/labels';
import { SCHOOLS_NOTICE } from '@gablewise/core/notices';
import { describeSchoolSource } from '@gablewise/core/sourceText';
import { drawCentered } from '../chartParts.js';
import { canvas, fixed } from '../layout.js';
import {
  amountRow,
  estimateChip,
  inPairs,
  line,
  list,
  titled,
} from '../parts.js';
import { TYPE } from '../text.js';

const RING_LENGTH = 2 * Math.PI * 11;
const RING_PATH = 'M12 1a11 11 0 0 1 0 22a11 11 0 0 1 0-22';

const ratingRing = rating =>
  canvas(24, doc => {
    drawCentered(doc, String(rating ?? '–'), TYPE.strong, 12, 6.2);
    doc.lineWidth(2.5).path(RING_PATH).stroke(COLORS.neutralFill);
    if (!rating) return;
    doc
      .lineCap('round')
      .dash((RING_LENGTH * rating) / 10, { space: RING_LENGTH })
      .path(RING_PATH)
      .stroke(COLORS.accent);
  });

const schoolRow = ({ name, level, rating, distanceMiles }, display) =>
  line([
    fixed(24, ratingRing(rating)),
    amountRow(
      titled(
        name,
        `${SCHOOL_LEVEL_LABELS[level]} · ${rating ? `Rated ${rating} of 10` : 'Not rated'}`,
      ),
      display.distance(distanceMiles),
    ),
  ]);

export const schools = ({ report, display }) =>
  report.schools && {
    badge: estimateChip(report.sources.schools),
    answer: {
      label: 'Nearest school',
      figure: display.distance(
        Math.min(...report.schools.map(school => school.distanceMiles)),
      ),
    },
    groups: [
      list(
        null,
        inPairs(report.schools.map(school => schoolRow(school, display))),
        6,
      ),
    ],
    sources: [`Source: ${describeSchoolSource(report)}`, SCHOOLS_NOTICE],
  };
