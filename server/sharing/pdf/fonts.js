import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const MISSING = '□';
const PLAIN_GLYPHS = { calt: false, ccmp: false };
const MOST_PAIRS_KEPT = 20_000;

/**
 * Inter, set with one glyph for each character and kerned in pairs. So copied
 * text is what was written, and full shaping, which costs more than all of a
 * small report's photos, runs only once for each pair.
 */
const openInter = weight => {
  const font = openSync(
    resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );
  const advances = new Map();

  const advanceBefore = (character, next = '') => {
    const pair = character + next;
    if (!advances.has(pair)) {
      if (advances.size === MOST_PAIRS_KEPT) advances.clear();
      advances.set(
        pair,
        font.layout(pair, { ...PLAIN_GLYPHS }).positions[0].xAdvance,
      );
    }
    return advances.get(pair);
  };

  const layout = words => {
    const characters = [...words].map(character =>
      font.hasGlyphForCodePoint(character.codePointAt(0)) ? character : MISSING,
    );
    return {
      glyphs: characters.map(character => {
        const codePoint = character.codePointAt(0);
        const { id, advanceWidth } = font.glyphForCodePoint(codePoint);
        return { id, advanceWidth, codePoints: [codePoint] };
      }),
      positions: characters.map((character, index) => ({
        xAdvance: advanceBefore(character, characters[index + 1]),
      })),
      get advanceWidth() {
        return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  };
  return Object.create(font, { layout: { value: layout } });
};

export const FONTS = {
  regular: openInter('400Regular'),
  semibold: openInter('600SemiBold'),
  heavy: openInter('800ExtraBold'),
};

const EMOJI_OR_INVISIBLE =
  /\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation}|\p{Default_Ignorable_Code_Point}/gu;

/** Joins accents to their letters and drops emoji, which Inter lacks. */
export const printable = words =>
  words.normalize().replace(EMOJI_OR_INVISIBLE, '').trim();
