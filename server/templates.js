import { readFileSync } from 'node:fs';
import { DARK_COLORS, LIGHT_COLORS, LOGO } from '@gablewise/core/brand';
import Handlebars from 'handlebars';

/** An HTML template that escapes every value and knows the brand. */
export const loadTemplate = url => {
  const fill = Handlebars.compile(readFileSync(url, 'utf8'));
  return values =>
    fill({ light: LIGHT_COLORS, dark: DARK_COLORS, logo: LOGO, ...values });
};
