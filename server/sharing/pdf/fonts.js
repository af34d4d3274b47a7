import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';

// Inter less its layout features (pyftsubset), except for the headings' kerning:
// alternate glyphs garble copied text, and shaping costs more than the photos.
const openInter = weight =>
  openSync(
    fileURLToPath(new URL(`fonts/Inter-${weight}.ttf`, import.meta.url)),
  );

export const FONTS = {
  regular: openInter('Regular'),
  semibold: openInter('SemiBold'),
  heavy: openInter('ExtraBold'),
};

const EMOJI_OR_INVISIBLE =
  /\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation}|\p{Default_Ignorable_Code_Point}/gu;

const orBox = character =>
  FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0))
    ? character
    : '□';

/** Joins accents to their letters, drops emoji and boxes what Inter lacks. */
export const printable = words =>
  words
    .normalize()
    .replace(EMOJI_OR_INVISIBLE, '')
    .replace(/\P{ASCII}/gu, orBox)
    .trim();
