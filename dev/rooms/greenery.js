import { WHITE } from './colors.js';
import {
  disc,
  line,
  lit,
  litShape,
  move,
  oval,
  repeat,
  scatter,
  shadow,
  shape,
} from './shapes.js';

const SUMMER = ['#2c5a3f', '#3d7347', '#5a9150', '#86b25e', '#b0cb72'];
export const AUTUMN = ['#93421f', '#b85c27', '#d98032', '#eba544', '#f6c766'];
export const BLOSSOM = ['#a85a78', '#cb7c96', '#e5a0b3', '#f4c2cc', '#fde2e2'];
export const EVENING = ['#17303a', '#1f4043', '#2a524a', '#3b6652', '#587c5a'];

/** Dabs of leaf around the origin, lighter toward the sun at the upper left. */
const foliage = (seed, tones, dabs, size) =>
  repeat(dabs * tones.length, i => {
    const layer = Math.floor(i / dabs);
    const reach = Math.sqrt(scatter(seed + i)) * (100 - layer * 9);
    const x = Math.cos(i * 2.4) * reach - layer * 5;
    const y = Math.sin(i * 2.4) * reach * 0.85 - layer * 7;
    const radius = size * (1 - layer * 0.18) * (0.6 + scatter(i) * 0.7);
    return oval(x, y, radius, radius * 0.72, tones[layer]);
  });

export const tree = (x, y, scale, tones = SUMMER) => {
  const art = `${shadow(24, 0, 110, 13)}${litShape('M-11 0q6-20 5-120h12q-1 100 5 120z', '#5d4232')}
    ${line('M0-56l-34-56M0-70l32-46', '#5d4232', 5)}${oval(0, -172, 86, 70, tones[0])}`;
  return move(x, y, art + move(0, -172, foliage(x, tones, 90, 15)), scale);
};

export const shrub = (x, y, scale, flowers, tones = SUMMER) => {
  const art = `${shadow(20, 78, 160, 30)}${oval(0, 0, 92, 76, tones[0])}${foliage(x, tones, 26, 26)}
    ${flowers ? foliage(y + x, [flowers, flowers], 15, 10) : ''}`;
  return move(x, y - 66 * scale, art, scale);
};

export const pine = (x, y, scale, tones = SUMMER) => {
  const bough = `${shape('M0-70Q-22-20-70 8l26-3-4 12 26-8L0 20 22 9l26 8-4-12 26 3Q22-20 0-70', tones[0])}
    ${shape('M0-70Q-22-20-70 8l28-8 2 8 22-12L4 4z', tones[1])}`;
  const boughs = repeat(8, i => move(0, -44 - i * 31, bough, 1 - i * 0.1));
  return move(x, y, line('M0 0v-60', '#4a3629', 10) + boughs, scale);
};

const sprigs = seed =>
  repeat(15, i => {
    const tall = 70 + scatter(i + seed) * 170;
    const lean = ((i * 0.618) % 1) * 56 - 28;
    const stem = line(`M0 0v${-tall}`, SUMMER[0], 4);
    const leaf = `${litShape('M0 0C-44-20-30-76 0-100 30-76 44-20 0 0', SUMMER[i % 4])}${line('M0 0v-80', '#ffffff40', 2)}`;
    return move(0, -80, stem + move(0, -tall, leaf, 0.9, lean), 1, lean);
  });

export const plant = (x, y, scale, color = WHITE) => {
  const pot = lit(-46, -96, 92, 96, color, 18);
  return move(x, y, shadow(12, 0, 80, 16) + sprigs(x) + pot, scale);
};

export const lemons = (x, y) => `
  ${repeat(4, i => disc(x - 27 + i * 18, y - 27 - (i % 2) * 6, 13, i % 2 ? '#f6cd4f' : '#e9ad35'))}
  ${litShape(`M${x - 52} ${y - 25}h104q-10 25-36 25h-32q-26 0-36-25`, WHITE)}`;
