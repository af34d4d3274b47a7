import { NOT_AVAILABLE } from '@gablewise/core/notices';
import { rule, snug, stack } from './layout.js';
import { contentWidth, MARGINS } from './pageFrame.js';
import { paginate } from './pagination.js';
import { icon, line, notice, rightText } from './parts.js';
import { SECTIONS } from './sections/index.js';
import { text, TYPE } from './text.js';

const SECTION_GAP = 26;
const GROUP_GAP = 14;

const heading = (section, { badge, answer }) =>
  stack(
    [
      line([
        icon(section.icon, 28),
        snug(text(section.title, TYPE.title)),
        badge,
        answer &&
          stack([
            rightText(answer.label, TYPE.label),
            rightText(answer.figure, TYPE.figure, {
              color: answer.color ?? 'button',
            }),
          ]),
      ]),
      rule('button', 1.2),
    ],
    8,
  );

/** The heading joins the first block and the source the last, so neither is ever alone. */
const partsOf = (section, context) => {
  const content = section.describe(context) ?? {
    groups: [notice(NOT_AVAILABLE)],
    sources: [],
  };
  const parts = content.groups
    .filter(Boolean)
    .flatMap(group =>
      [group]
        .flat()
        .map((block, index) => ({ block, gap: index === 0 ? GROUP_GAP : 0 })),
    );
  parts[0] = {
    block: stack([heading(section, content), parts[0].block], 12),
    gap: SECTION_GAP,
    opensSection: true,
  };
  const sources = content.sources.map(
    words => words && text(words, TYPE.small),
  );
  parts.at(-1).block = stack([parts.at(-1).block, stack(sources, 2)], 9);
  return parts.map(part => ({ ...part, title: section.title }));
};

const measure = (doc, block) => block(doc, contentWidth(doc));

export const layOutSections = async (doc, context) => {
  const parts = SECTIONS.flatMap(section => partsOf(section, context)).map(
    part => ({ ...part, ...measure(doc, part.block) }),
  );
  return paginate(parts, {
    pageHeight: doc.page.height - MARGINS.top - MARGINS.bottom,
    continuedHeight: 22,
  });
};

export const drawSections = (doc, pages) => {
  for (const page of pages) {
    doc.addPage();
    const { title, opensSection } = page[0].part;
    if (!opensSection) {
      measure(
        doc,
        text(`${title}, continued`, TYPE.heading, { color: 'muted' }),
      ).draw(MARGINS.side, MARGINS.top);
    }
    for (const { part, y } of page) {
      if (part.opensSection) doc.outline.addItem(part.title);
      part.draw(MARGINS.side, MARGINS.top + y);
    }
  }
};
