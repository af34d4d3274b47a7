import * as outside from './exteriors.js';
import * as inside from './interiors.js';
import { HEIGHT, toSvg, WIDTH } from './shapes.js';

/** Pictures drawn in code, so that a newcomer needs no photos of their own. */
export const DRAWN_ROOMS = [
  ['Front', 'exterior', outside.craftsman],
  ['Kitchen', 'kitchen', inside.kitchen],
  ['Living room', 'living', inside.livingRoom],
  ['Main bedroom', 'bedroom', inside.mainBedroom],
  ['Bathroom', 'bathroom', inside.bathroom],
  ['Dining room', 'dining', inside.diningRoom],
  ['Back yard', 'yard', outside.backYard],
  ['Second bedroom', 'bedroom', inside.secondBedroom],
  ['Laundry', 'utility', inside.laundry],
  ['Brick house', 'exterior', outside.brickHouse],
  ['Modern house', 'exterior', outside.modernHouse],
  ['Red cottage', 'exterior', outside.cottage],
].map(([name, room, art]) => ({
  name,
  room,
  width: WIDTH,
  height: HEIGHT,
  svg: toSvg(art),
}));
