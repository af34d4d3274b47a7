import { BRASS, CLAY, INK, NAVY, OAK, WALNUT, WHITE } from './colors.js';
import { at, floorShadow, solid } from './room.js';
import {
  disc,
  each,
  glow,
  line,
  lit,
  litShape,
  move,
  rect,
  repeat,
  scatter,
  shadow,
  shape,
} from './shapes.js';

const FABRICS = [CLAY, WHITE, BRASS, NAVY, '#8fa88c'];

export const cabinet = (x, y, w, h, front, color, doors, z = 0) => {
  const door = `${line(`M0 0v${h}`, '#00000030', 2)}
    ${line(`M13 30H${w / doors - 13}V${h - 14}H13z`, '#00000020', 3)}${lit(w / doors / 2 - 18, 13, 36, 6, BRASS, 3)}`;
  const fronts = repeat(doors, i => move(x + (i * w) / doors, y, door));
  return solid(x, y, w, h, z, front, color) + at(front, fronts);
};

export const table = (x, y, w, z, front, color, thickness = 16) => {
  const legs = `M${x + 26} ${y + 12}L${x + 14} 828M${x + w - 26} ${y + 12}L${x + w - 14} 828`;
  return `${floorShadow(x, w, (z + front) / 2 + 20)}
    ${each([z + 16, front - 16], depth => at(depth, line(legs, WALNUT, 11)))}${solid(x, y, w, thickness, z, front, color)}`;
};

const CUSHION = 'M-50-46Q0-36 50-46 42 0 50 46 0 40-50 46-42 0-50-46';
const cushion = (x, y, color, turn, scale) =>
  move(x, y, shadow(6, 12, 68, 60) + litShape(CUSHION, color), scale, turn);

export const sofa = (x, z, color) => {
  const back = repeat(3, i => lit(x + 24 + i * 184, 596, 184, 150, color, 30));
  return `${table(x, 780, 600, z, z + 220, WALNUT)}${at(z + 50, back)}${solid(x + 30, 722, 540, 30, z + 50, z + 200, color)}
    ${each([104, 180, 496], (left, i) => at(z + 100, cushion(x + left, 676, FABRICS[i], i * 9 - 9)))}
    ${each([x, x + 560], left => solid(left, 674, 40, 110, z + 30, z + 220, color) + at(z + 224, lit(left - 5, 670, 50, 128, color, 14)))}
    ${at(z + 224, lit(x + 44, 756, 512, 40, color) + repeat(3, i => lit(x + 45 + i * 170, 716, 170, 48, color, 16)))}`;
};

export const bed = (x, w, headboard, blanket) => `
  ${floorShadow(x - 20, w + 40, 480)}${repeat(w / 60, i => at(20, lit(x + i * 60, 520, 60, 260, headboard, 24)))}
  ${table(x, 760, w, 20, 490, OAK, 40)}${solid(x + 6, 690, w - 12, 60, 30, 460, WHITE)}
  ${each([x + 20, x + 6 + w / 2], left => at(90, shadow(left + w / 4 - 13, 690, w / 4, 14), lit(left, 604, w / 2 - 26, 90, WHITE, 32)))}
  ${at(150, cushion(x + w / 2 - 44, 656, blanket, -6, 0.85), cushion(x + w / 2 + 44, 658, BRASS, 7, 0.8))}
  ${solid(x - 2, 686, w + 4, 70, 290, 480, blanket)}
  ${at(494, lit(x - 5, 683, w + 10, 96, blanket, 12), rect(x, 690, w, 84, 'url(#boards)'), line(`M${x} 756h${w}m0 9H${x}`, '#fbf7f0bb', 3))}`;

export const chair = (x, z, color) => {
  const art = `${shadow(4, 0, 84, 14)}${line('M-34-110l-4 92M34-110l4 92', '#5d3b28', 7)}
    ${line('M-38-200l-2 90-10 110M38-200l2 90 10 110', WALNUT, 8)}${lit(-54, -124, 108, 20, color, 9)}${lit(-56, -226, 112, 58, color, 22)}`;
  return at(z, move(x, 830, art));
};

export const stool = (x, z) => {
  const art = `${shadow(4, 0, 70, 12)}${line('M-26-150L-40 0M26-150L40 0M-34-56h68', INK, 6)}`;
  return at(z, move(x, 830, art + lit(-46, -168, 92, 24, '#b9743f', 12)));
};

export const pendant = (x, y, color, scale) => `
  ${line(`M${x} 150V${y}`, INK, 3)}${rect(x - 18, 148, 36, 8, INK, 3)}
  ${move(x, y, glow(0, 70, 150) + disc(0, 54, 15, '#fffbe8') + litShape('M-54 54a54 54 0 0 1 108 0z', color), scale)}`;

export const lamp = (x, y, tall) => `${glow(x, y - tall - 30, 190)}
  ${line(`M${x} ${y - tall}v${tall - 4}m-22 0h44`, BRASS, 7)}${litShape(`M${x - 48} ${y - tall}l16-70h64l16 70z`, '#fff6dc')}`;

export const artwork = (x, y, scale, sun, hill) => {
  const art = `${rect(4, 7, 160, 200, '#00000020', 4)}${lit(0, 0, 160, 200, OAK)}${rect(7, 7, 146, 186, WHITE)}
    ${rect(22, 22, 116, 156, '#f1dfc4')}${disc(56 + scatter(x) * 46, 72, 24, sun)}
    ${shape('M22 130q34-44 62-10t54-12v70H22z', `${hill}88`)}${shape('M22 150q40 6 66-12t50 4v36H22z', hill)}`;
  return move(x, y, art, scale);
};

export const books = (x, y, count) =>
  repeat(count, i => {
    const tall = 46 + scatter(x + i) * 24;
    return lit(x + i * 16, y - tall, 14, tall, FABRICS[i % 5], 2);
  });

export const towels = (x, y) =>
  repeat(3, i =>
    lit(x + i * 2, y - 17 - i * 17, 92 - i * 4, 17, FABRICS[(i + x) % 5], 8),
  );

export const basket = (x, y, w, h) => `
  ${lit(x, y - h, w, h, '#cfa56d', 12)}${repeat(h / 9 - 1, i => line(`M${x + 4} ${y - 9 - i * 9}h${w - 8}`, '#86563a55', 2))}
  ${rect(x + w / 2 - 16, y - h + 14, 32, 9, WALNUT, 4)}`;

export const tap = (x, y) =>
  line(`M${x} ${y}v-58a19 19 0 0 1 38 0v10`, BRASS, 7);

export const porthole = (x, y, radius, rim, glass) => {
  const art = `${disc(3, 6, 108, '#00000020')}${disc(0, 0, 108, rim)}${disc(0, 0, 98, glass)}
    ${disc(0, 0, 98, 'url(#sheen)')}${line('M-58 6L6-58M-44 34l78-78', '#ffffff55', 9)}`;
  return move(x, y, art, radius / 100);
};

export const washer = x => `${solid(x, 610, 196, 220, 0, 170, '#f4f5f6')}
  ${at(170, line(`M${x} 654h196`, '#c5cad0', 2), disc(x + 98, 633, 13, '#a9b2bb'), rect(x + 128, 623, 52, 20, INK, 4))}
  ${at(170, disc(x + 98, 738, 72, '#c5cad0'), porthole(x + 98, 738, 56, INK, '#56799a'))}`;
