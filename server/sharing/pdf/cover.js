import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { countOf, formatDate } from '@gablewise/core/format';
import { placeLine } from '@gablewise/core/property';
import {
  condition,
  daysOnMarket,
  pricePerArea,
  returnFigures,
  yearlyChange,
} from './figures.js';
import { fixed, row, space, stack } from './layout.js';
import { contentWidth, MARGINS } from './pageFrame.js';
import { line, rightText, tiles, titled, wordmark } from './parts.js';
import { picture } from './photos.js';
import { text, TYPE } from './text.js';
import { valueCard } from './valueCard.js';

const CARD_OVERLAP = 36;
const WHITE = { color: 'onButton' };

const masthead = ({ title, property }) =>
  stack(
    [
      line(
        [
          ...wordmark(15, WHITE.color),
          rightText('Property report', TYPE.strong, WHITE),
        ],
        8,
      ),
      space(14),
      text(title, TYPE.title, { ...WHITE, size: title.length > 56 ? 16 : 27 }),
      text(placeLine(title, property), TYPE.body, { ...WHITE, size: 12 }),
    ],
    3,
  );

/** An upright photo would lose too much to a wide crop, so two more join it. */
const hero = ({ report: { photos }, pictures }, height) => {
  const show = (photo, tall) => picture(pictures.get(photo.id), tall, 0);
  const [first, ...others] = photos.slice(0, 3);
  if (first.width > first.height) return show(first, height);
  const beside = stack(
    others.map(photo => show(photo, height / 2 - 1)),
    2,
  );
  return row([show(first, height), fixed(260, beside)], { gap: 2 });
};

const headlines = (report, display) =>
  [
    pricePerArea(report, display),
    condition(report),
    ...returnFigures(report, display)
      .slice(0, 2)
      .map(figure => ({ ...figure, notes: [figure.mark || 'Estimate'] })),
    daysOnMarket(report),
    yearlyChange(report),
  ]
    .filter(Boolean)
    .slice(0, 4);

const byline = ({ report, sender, preparedAt }) => {
  const entry = (label, ...lines) =>
    stack([text(label, TYPE.small), titled(...lines)], 2.5);
  return row(
    [
      entry(
        'Prepared by',
        sender.name,
        sender.email !== sender.name && sender.email,
      ),
      row(
        [
          entry('Prepared on', formatDate(preparedAt)),
          entry(
            'Based on',
            countOf(report.photos.length, 'photo'),
            `Analyzed ${formatDate(report.analyzedAt)}`,
          ),
        ],
        { gap: 8 },
      ),
    ],
    { gap: 8 },
  );
};

/** The photo takes whatever height the words leave. */
export const drawCover = (doc, context) => {
  const { report, display } = context;
  const { width, height } = doc.page;
  const head = masthead(report)(doc, contentWidth(doc));
  const summary = stack(
    [
      stack([valueCard(report, display), tiles(headlines(report, display))], 8),
      byline(context),
    ],
    16,
  )(doc, contentWidth(doc));
  const photoTop = head.height + 52;
  const summaryTop = height - MARGINS.bottom - summary.height;

  const blue = doc
    .linearGradient(0, 0, width, photoTop)
    .stop(0, COLORS.gradientStart)
    .stop(1, COLORS.gradientEnd);
  doc.rect(0, 0, width, photoTop).fill(blue);
  head.draw(MARGINS.side, 30);
  hero(context, summaryTop + CARD_OVERLAP - photoTop)(doc, width).draw(
    0,
    photoTop,
  );
  summary.draw(MARGINS.side, summaryTop);
};
