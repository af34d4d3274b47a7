import { BRASS, INK, WHITE } from './colors.js';
import { shrub } from './greenery.js';
import {
  clad,
  disc,
  each,
  glow,
  line,
  lit,
  litShape,
  move,
  oval,
  rect,
  repeat,
  scatter,
  shade,
  shadow,
  shape,
} from './shapes.js';

const STONE = '#ddd0bb';
const CLOUD = repeat(7, i => {
  const height = 26 + scatter(i) * 26;
  return oval(i * 52 - 156, -scatter(i + 2) * 34, 120, height, 'url(#cloud)');
});
const GRASS = repeat(260, i => {
  const tuft = `M${scatter(i) * 1600} ${890 + scatter(i + 0.5) * 310}l-4-10m8 10l1-14m3 14l5-9`;
  return line(tuft, i % 2 ? '#d3e38f44' : '#24502f33', 2);
});

/** Sky, far hills, a line of trees and a lawn. Houses stand at y = 860. */
export const landscape = (sky, tones) => `
  ${rect(0, 0, 1600, 840, `url(#${sky})`)}
  <g opacity="${sky === 'dusk' ? 0.2 : 0.85}">${move(380, 170, CLOUD)}${move(1270, 240, CLOUD, 1.2)}${move(900, 90, CLOUD, 0.6)}</g>
  ${shape('M0 640q200-130 420-40t520-20 660 10v250H0z', '#6f93b044')}
  <g opacity=".55">${repeat(12, i => shrub(i * 146, 840, 0.8 + scatter(i) * 0.5, null, tones))}</g>
  ${rect(0, 820, 1600, 380, 'url(#lawn)')}${GRASS}${shadow(860, 870, 680, 56)}`;

export const sash = (x, y, w, h, shutters) =>
  move(
    x,
    y,
    `${shutters ? each([-36, w + 8], left => clad(`M${left} -4h28v${h + 8}h-28z`, shutters, 'siding')) : ''}
    ${rect(0, 0, w + 11, h + 18, '#00000028')}${rect(0, 0, w, h, 'url(#glass)')}${shape(`M0 0h${w * 0.7}L0 ${h * 0.7}z`, '#ffffff26')}
    ${shape(`M0 0h${w * 0.3}Q${w * 0.25} ${h * 0.6} 0 ${h}zM${w} 0h${-w * 0.3}Q${w * 0.75} ${h * 0.6} ${w} ${h}z`, '#fff6e266')}
    ${line(`M${w / 2} 0v${h}M0 ${h / 2}h${w}`, WHITE, 4)}${line(`M0 0h${w}v${h}H0z`, WHITE, 9)}
    ${lit(-10, -14, w + 20, 11, WHITE)}${lit(-10, h + 2, w + 20, 9, WHITE)}`,
  );

export const lantern = (x, y) => `${glow(x, y, 56)}
  ${rect(x - 8, y - 15, 16, 28, INK, 3)}${rect(x - 5, y - 8, 10, 17, '#ffe6a6')}`;

/** A front door centred on x, with its steps and the path to the street. */
export const entrance = (x, color) =>
  move(
    x,
    860,
    `${lit(-52, -204, 104, 176, WHITE)}${lit(-41, -193, 82, 165, color)}${rect(-28, -178, 56, 46, 'url(#lamplit)')}
    ${line('M-9-178v46m18 0v-46', color, 3)}${line('M-28-116h22v72h-22zM6-116h22v72H6z', '#00000030', 2)}${disc(34, -106, 4, BRASS)}
    ${lantern(-74, -160)}${lantern(74, -160)}${shape('M-70 10H70l130 330h-400z', STONE, 'url(#sheen)')}
    ${each([30, 70, 124, 192, 276], down => line(`M${-70 - down * 0.39} ${down + 10}h${140 + down * 0.78}`, '#5c4a3433', 3))}
    ${repeat(3, i => lit(-66 - i * 9, i * 15 - 30, 132 + i * 18, 15, STONE) + shade(-66 - i * 9, i * 15 - 26, 132 + i * 18, 11))}`,
  );

/** A wall under a pointed roof, from its eaves at y down to the ground. */
export const gable = (x, y, w, rise, color, texture) => {
  const eaves = drop =>
    `M${x - 24} ${y + (48 * rise) / w + drop}L${x + w / 2} ${y - rise + drop}L${x + w + 24} ${y + (48 * rise) / w + drop}`;
  return `${clad(`M${x} 860V${y}l${w / 2} ${-rise}l${w / 2} ${rise}V860z`, color, texture)}
    ${shape(`M${x} ${y}l${w / 2} ${-rise}l${w / 2} ${rise}v30l${-w / 2} ${12 - rise}L${x} ${y + 48}z`, '#14102433')}
    ${line(eaves(-14), '#3a414d', 20)}${line(eaves(0), WHITE, 14)}${line(`M${x + 5} ${y + 4}V854M${x + w - 5} ${y + 4}V854`, WHITE, 11)}`;
};

export const roof = (x, y, w, rise, hip, color) => `
  ${shade(x + 30, y, w - 60, 54)}${clad(`M${x} ${y}l${hip} ${-rise}h${w - 2 * hip}l${hip} ${rise}z`, color, 'slate')}
  ${lit(x - 4, y - 3, w + 8, 14, WHITE, 3)}`;

export const chimney = (x, y) =>
  lit(x + 16, y - 28, 24, 24, '#c9825a') +
  clad(`M${x} ${y}h56v170h-56z`, '#a2573f', 'brick') +
  lit(x - 6, y - 8, 68, 14, STONE);

export const fence = (x, y, pickets, color, width) => `
  ${shade(x, y, pickets * 28, 30)}${line(`M${x} ${y - 24}h${pickets * 28 - 20}m0-46H${x}`, color, width / 2)}
  ${repeat(pickets, i => litShape(`M${x + i * 28} ${y}v-92l${width / 2}-12l${width / 2} 12v92z`, color))}`;
