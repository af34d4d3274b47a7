import { INK, OAK, WHITE } from './colors.js';
import { shrub } from './greenery.js';
import {
  each,
  glow,
  line,
  lit,
  litShape,
  move,
  rect,
  repeat,
  scatter,
  shade,
  shadow,
  shape,
} from './shapes.js';

// One-point perspective. x and y are as on the back wall; z comes toward the eye.
const EYE = { x: 800, y: 500, z: 1500 };
const [LEFT, RIGHT, CEILING, FLOOR, NEAR] = [230, 1370, 150, 830, 820];

const scaleAt = z => EYE.z / (EYE.z - z);
const point = (x, y, z) =>
  `${EYE.x + (x - EYE.x) * scaleAt(z)} ${EYE.y + (y - EYE.y) * scaleAt(z)} `;
const level = (x, y, w, z, front, skew = 0) =>
  `M${point(x, y, z)}${point(x + w, y, z)}${point(x + w + skew, y, front)}${point(x + skew, y, front)}z`;
const side = (x, y, h, z, front) =>
  `M${point(x, y, z)}${point(x, y + h, z)}${point(x, y + h, front)}${point(x, y, front)}z`;

export const at = (z, ...art) =>
  move(EYE.x, EYE.y, move(-EYE.x, -EYE.y, art.join('')), scaleAt(z));

/** A solid from depth z to `front`, with the faces that the eye can see. */
export const solid = (x, y, w, h, z, front, color) => `
  ${x > EYE.x ? shape(side(x, y, h, z, front), color, '#1c102426') : ''}
  ${x + w < EYE.x ? shape(side(x + w, y, h, z, front), color, '#1c102433') : ''}
  ${y > EYE.y ? shape(level(x, y, w, z, front), color, '#fff3dc38') : ''}
  ${y + h < EYE.y ? shape(level(x, y + h, w, z, front), color, '#1c102444') : ''}
  ${at(front, lit(x, y, w, h, color))}`;

export const floorShadow = (x, w, z) =>
  at(z, shadow(x + w / 2, FLOOR, w * 0.68, 30));

export const sunlight = (x, w, skew) =>
  repeat(3, i => {
    const patch = level(x + (i * w) / 3, FLOOR, w / 3 - 14, 120, 740, skew);
    return shape(patch, 'url(#sunbeam)');
  });

export const rug = (x, w, z, front, color, trim) => `
  ${litShape(level(x, FLOOR, w, z, front), color)}
  ${each([18, 32, 70], inset => line(level(x + inset, FLOOR, w - 2 * inset, z + inset, front - inset), trim, 4))}`;

export const planks = (color, front = NEAR, count = 22) =>
  repeat(count, i => {
    const w = (RIGHT - LEFT) / count;
    return each([0, scatter(i + 1) * front], z => {
      const plank = level(LEFT + i * w, FLOOR, w, z, front);
      return (
        shape(plank, color, `rgba(80,40,14,${scatter(i + z) * 0.17})`) +
        line(plank, '#3c200e2a', 1.5)
      );
    });
  });

export const room = (wall, backWall = '', floor = planks('#d9ad7a')) => `
  ${rect(0, 0, 1600, 1200, wall)}${shape(level(LEFT, CEILING, RIGHT - LEFT, 0, NEAR), '#f3eadb')}
  ${shape(side(LEFT, CEILING, 680, 0, NEAR), '#3c241422')}${shape(side(RIGHT, CEILING, 680, 0, NEAR), '#3c241412')}
  ${backWall}${lit(LEFT, CEILING, 1140, 680, 'none')}${floor}${shape(level(LEFT, FLOOR, 1140, 0, 200), 'url(#shade)')}
  ${each([CEILING, FLOOR - 24], y => lit(LEFT, y, 1140, 24, WHITE) + each([LEFT, RIGHT], x => shape(side(x, y, 24, 0, NEAR), '#ebe2d4')))}`;

export const gardenWindow = (x, y, w, h, frame = WHITE) => `
  ${glow(x + w / 2, y + h / 2, w + 60)}
  <svg x="${x}" y="${y}" width="${w}" height="${h}">${rect(0, 0, w, h, 'url(#day)')}
  ${repeat(4, i => shrub((i * w) / 3, h + 30, (h / 400) * (0.7 + scatter(i + x) * 0.7)))}
  ${rect(0, 0, w, h, '#fff6dc44')}${glow(w * 0.25, h * 0.25, w * 0.6)}</svg>
  ${line(`M${x + w / 3} ${y}v${h}m${w / 3} 0v${-h}M${x} ${y + h * 0.4}h${w}`, frame, 6)}
  ${line(`M${x} ${y}h${w}v${h}h${-w}z`, frame, 14)}${shade(x - 10, y + h + 12, w + 20, 20)}${lit(x - 18, y + h, w + 36, 14, frame, 3)}`;

export const curtains = (x, y, w, color) => {
  const fold = `${lit(0, 4, 19, FLOOR - y - 8, color, 9)}${rect(0, 8, 5, FLOOR - y - 16, '#3c24141c', 3)}`;
  return `${line(`M${x - 76} ${y}h${w + 152}`, INK, 6)}${each([x - 64, x + w - 22], left => repeat(5, i => move(left + i * 17, y, fold)))}`;
};

export const shelf = (x, y, w) =>
  shade(x, y + 10, w, 26) + solid(x, y, w, 12, 0, 40, OAK);
