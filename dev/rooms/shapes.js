export const WIDTH = 1600;
export const HEIGHT = 1200;

export const repeat = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
export const each = (values, draw) => values.map(draw).join('');

/** Looks random, from 0 to 1, and is the same on every run. */
export const scatter = seed => Math.abs(Math.sin(seed * 12.9898) * 43758.5) % 1;

export const rect = (x, y, w, h, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
export const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);
export const shape = (d, ...fills) =>
  each(fills, fill => `<path d="${d}" fill="${fill}"/>`);
export const line = (d, color, width) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
export const move = (x, y, art, scale = 1, turn = 0) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${turn})">${art}</g>`;

/** A rectangle that catches the light. */
export const lit = (x, y, w, h, fill, radius) =>
  each([fill, 'url(#sheen)'], paint => rect(x, y, w, h, paint, radius));
export const litShape = (d, fill) => shape(d, fill, 'url(#sheen)');
export const clad = (d, color, texture) =>
  shape(d, color, `url(#${texture})`, 'url(#sheen)');
export const glow = (x, y, radius) => disc(x, y, radius, 'url(#glow)');
export const shadow = (x, y, rx, ry) => oval(x, y, rx, ry, 'url(#shadow)');
export const shade = (x, y, w, h) => rect(x, y, w, h, 'url(#shade)');

const stops = colors =>
  each(
    colors,
    (color, i) =>
      `<stop offset="${i / (colors.length - 1)}" stop-color="${color}"/>`,
  );
const downward = (id, ...colors) =>
  `<linearGradient id="${id}" x2="0" y2="1">${stops(colors)}</linearGradient>`;
const outward = (id, ...colors) =>
  `<radialGradient id="${id}">${stops(colors)}</radialGradient>`;
const texture = (id, w, h, art) =>
  `<pattern id="${id}" width="${w}" height="${h}" patternUnits="userSpaceOnUse">${art}</pattern>`;
const courses = (id, w, h, joint) =>
  texture(
    id,
    w * 5,
    h * 6,
    repeat(36, i => {
      const row = Math.floor(i / 6);
      const d = `M${((i % 6) - (row % 2) / 2) * w} ${row * h}h${w}v${h}h${-w}z`;
      return (
        shape(d, `rgba(30,20,20,${scatter(row * 7 + ((i % 6) % 5)) * 0.11})`) +
        line(d, joint, 1.3)
      );
    }),
  );

const PAINTS = `
  <linearGradient id="sheen" x2=".5" y2="1">${stops(['#fff3dc38', '#80706000', '#1c10242e'])}</linearGradient>
  ${downward('shade', '#1c142855', '#1c142800')}${downward('sunbeam', '#fff3cf99', '#fff3cf08')}
  ${downward('day', '#5fa5e3', '#b2d9f3', '#fdeed3')}${downward('golden', '#7fb8ea', '#cfe3f0', '#fde6c2', '#f9c58c')}
  ${downward('dusk', '#2c417c', '#7c76ad', '#f0a58c', '#ffd59a')}${downward('lawn', '#a3bf66', '#6f9c4c', '#44753f')}
  ${downward('glass', '#3d5f80', '#8fb0c2', '#f6dca6')}${downward('lamplit', '#ffe9b4', '#f3ad5c')}
  ${outward('glow', '#fff0c4d0', '#ffe2a044', '#ffe2a000')}${outward('shadow', '#1e141880', '#1e141848', '#1e141800')}
  ${outward('cloud', '#fffffff0', '#ffffff90', '#ffffff00')}${outward('edges', '#2a160800', '#2a160800', '#4a200830')}
  ${texture('siding', 20, 18, rect(0, 0, 20, 3, '#00000024') + rect(0, 16, 20, 2, '#ffffff24'))}
  ${texture('boards', 24, 20, rect(0, 0, 3, 20, '#ffffff24') + rect(3, 0, 3, 20, '#00000022'))}
  ${courses('brick', 30, 12, '#f3dfc966')}${courses('slate', 28, 15, '#00000030')}${courses('tile', 56, 26, '#ffffffaa')}`;

export const toSvg = art =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="90 40 1420 1065">
  <defs>${PAINTS}</defs>${art}${oval(800, 580, 1180, 920, 'url(#edges)')}</svg>`.replace(
    /(\.\d{3})\d+/g,
    '$1',
  );
