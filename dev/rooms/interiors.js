import { BRASS, CLAY, INK, NAVY, OAK, WALNUT, WHITE } from './colors.js';
import {
  artwork,
  basket,
  bed,
  books,
  cabinet,
  chair,
  lamp,
  pendant,
  porthole,
  sofa,
  stool,
  table,
  tap,
  towels,
  washer,
} from './furniture.js';
import { lemons, plant } from './greenery.js';
import {
  at,
  curtains,
  floorShadow,
  gardenWindow,
  planks,
  room,
  rug,
  shelf,
  solid,
  sunlight,
} from './room.js';
import {
  clad,
  disc,
  each,
  line,
  lit,
  move,
  rect,
  repeat,
  shade,
  shape,
} from './shapes.js';

const CREAM = '#f0e4d0';
const LINEN = '#efe6d6';
const SAGE = '#7f9c88';

const wallFrom = (y, color, texture) =>
  clad(`M230 ${y}H1370V830H230z`, color, texture) +
  lit(230, y - 8, 1140, 12, color);

export const kitchen = `${room(CREAM, wallFrom(400, '#fdfaf4', 'tile'))}${gardenWindow(630, 250, 340, 290)}${sunlight(560, 460, 200)}
  ${floorShadow(330, 940, 150)}${shade(420, 440, 150, 50)}${cabinet(420, 220, 160, 220, 70, WHITE, 2)}
  ${cabinet(1250, 220, 120, 220, 70, WHITE, 1)}${solid(1085, 160, 90, 200, 0, 70, WHITE)}${solid(1030, 340, 200, 70, 0, 100, WHITE)}
  ${solid(1024, 404, 212, 18, 0, 106, OAK)}${cabinet(420, 616, 950, 214, 140, SAGE, 8)}${solid(420, 602, 950, 14, 0, 150, WHITE)}
  ${at(60, tap(790, 602), plant(540, 602, 0.3, CLAY), books(1270, 602, 4), lit(1090, 556, 84, 46, CLAY, 10), line('M1084 560h96m-52-10h8', INK, 6))}
  ${at(152, lit(1035, 600, 190, 226, '#cfd3d6', 4), lit(1055, 680, 150, 106, INK, 8))}${repeat(5, i => at(152, disc(1066 + i * 32, 628, 8, INK)))}
  ${solid(232, 330, 196, 500, 0, 160, '#cfd3d6')}${at(160, line('M330 332v330M234 664h192M316 480v130m28 0V480M280 690h100', '#7d858d', 4))}
  ${cabinet(232, 220, 196, 108, 160, WHITE, 2)}${floorShadow(530, 540, 440)}${cabinet(550, 626, 500, 204, 430, NAVY, 4, 290)}
  ${at(430, shade(550, 626, 500, 50))}${solid(530, 608, 540, 18, 280, 456, WHITE)}
  ${at(360, lemons(900, 608), pendant(660, 290, BRASS, 0.85), pendant(940, 290, BRASS, 0.85))}${each([650, 800, 950], x => stool(x, 510))}`;

export const livingRoom = `${room(CREAM)}${gardenWindow(570, 240, 460, 380)}${curtains(570, 204, 460, WHITE)}
  ${artwork(290, 240, 1, CLAY, NAVY)}${each([370, 500], y => shelf(1140, y, 190))}${books(1160, 368, 6)}${plant(1300, 368, 0.24, CLAY)}
  ${lemons(1205, 500)}${books(1270, 500, 4)}${rug(410, 780, 220, 660, LINEN, '#c9704f88')}${sunlight(570, 460, 180)}
  ${at(110, lamp(430, 830, 290))}${sofa(500, 70, '#4a7396')}${at(220, plant(1220, 830, 0.7, CLAY))}
  ${table(660, 738, 280, 400, 530, OAK)}${at(460, plant(860, 738, 0.24), lit(700, 727, 90, 11, CLAY), lit(708, 717, 76, 10, WHITE))}`;

export const mainBedroom = `${room(CREAM, wallFrom(160, '#5f8079', 'boards'))}${each([310, 1110], x => gardenWindow(x, 240, 180, 290))}
  ${artwork(634, 260, 0.95, CLAY, NAVY)}${artwork(814, 260, 0.95, BRASS, CLAY)}${rug(410, 780, 200, 660, LINEN, '#5f807977')}
  ${sunlight(290, 220, 240)}${each([396, 1064], x => table(x, 680, 140, 10, 120, OAK, 70) + at(120, disc(x + 70, 714, 6, WALNUT)))}
  ${at(60, lamp(480, 680, 64), lamp(1120, 680, 64))}${bed(560, 480, '#dcc5a4', CLAY)}${at(260, plant(1260, 830, 0.75))}`;

export const bathroom = `${room('#eee8dc', wallFrom(470, '#79aaa9', 'tile'), planks('#e9e3d8', undefined, 9))}${gardenWindow(860, 230, 330, 300)}
  ${porthole(530, 380, 112, BRASS, '#d9e8ea')}${lamp(350, 420, 40)}${lamp(710, 420, 40)}${rug(800, 380, 350, 540, WHITE, '#79aaa999')}
  ${sunlight(820, 330, -240)}${table(350, 760, 360, 0, 140, OAK)}${cabinet(350, 630, 360, 146, 140, OAK, 3)}${solid(342, 616, 376, 14, 0, 150, WHITE)}
  ${at(90, tap(512, 596), shape('M460 574h160q-6 44-50 44h-60q-44 0-50-44', '#ffffff', 'url(#sheen)'), plant(396, 616, 0.24, CLAY), lit(660, 570, 22, 46, WALNUT, 7))}
  ${floorShadow(810, 400, 230)}${at(120, tap(990, 660))}
  ${at(230, shape('M780 668h460q-10 162-110 162H890q-100 0-110-162', '#ffffff', 'url(#sheen)', 'url(#sheen)'), lit(768, 650, 484, 24, '#ffffff', 12))}
  ${at(232, lit(1090, 647, 84, 112, CLAY, 6), line('M1092 736h80m0 9h-80', WHITE, 3))}${at(330, plant(1280, 830, 0.85, OAK))}
  ${floorShadow(400, 110, 400)}${at(400, towels(409, 746), basket(400, 830, 110, 90))}`;

export const diningRoom = `${room('#ecd5b8', wallFrom(590, WHITE, 'boards'))}${gardenWindow(560, 240, 480, 400, INK)}
  ${artwork(300, 300, 1.1, BRASS, SAGE)}${artwork(1124, 300, 1.1, CLAY, NAVY)}${rug(390, 820, 150, 650, LINEN, '#34526f88')}
  ${sunlight(560, 480, -200)}${at(130, plant(340, 830, 0.85, CLAY))}${table(1120, 770, 230, 0, 110, OAK)}${cabinet(1120, 640, 230, 146, 110, OAK, 2)}
  ${at(60, lamp(1290, 640, 56), books(1150, 640, 4))}${each([660, 800, 940], x => chair(x, 220, '#62806d'))}${table(520, 650, 560, 240, 460, OAK, 20)}
  ${at(350, plant(800, 650, 0.36, NAVY), lemons(600, 650), line('M990 648v-64m26 64v-48', WHITE, 7))}
  ${each([670, 800, 930], x => at(350, pendant(x, 300, CLAY, 0.75)))}
  ${each([690, 910], x => chair(x, 520, SAGE))}`;

const bunting = repeat(9, i => {
  const flag = `${line('M-26 0h52', WALNUT, 2)}${shape('M-20 0h40L0 46z', [CLAY, BRASS, WHITE, NAVY][i % 4])}`;
  return move(400 + i * 50, 290 - (i - 4) ** 2 * 3.4, flag, 1, (4 - i) * 7);
});

export const secondBedroom = `${room('#dfe7ea', wallFrom(560, '#92b1c9', 'boards'))}${gardenWindow(950, 250, 270, 290)}${curtains(950, 214, 270, '#f0cf94')}
  ${bunting}${each([470, 570, 670], x => artwork(x, 376, 0.52, CLAY, SAGE))}${rug(660, 560, 260, 640, LINEN, '#d3a653')}${sunlight(930, 270, -160)}
  ${table(930, 640, 310, 10, 150, WHITE, 30)}${at(70, books(960, 640, 5), plant(1190, 640, 0.26, CLAY))}${chair(1070, 230, CLAY)}
  ${table(310, 700, 120, 10, 120, WHITE, 50)}${at(60, lamp(370, 700, 60))}${bed(460, 300, OAK, NAVY)}
  ${floorShadow(1190, 110, 400)}${at(400, towels(1199, 750), basket(1190, 830, 110, 90))}`;

export const laundry = `${room(CREAM, wallFrom(400, '#e3eef0', 'tile'), planks('#ddd3c2', undefined, 9))}${gardenWindow(660, 240, 280, 270)}
  ${rug(540, 520, 300, 560, CLAY, '#f0e4d0bb')}${sunlight(660, 280, 180)}${floorShadow(300, 1000, 170)}
  ${each([340, 470], y => shelf(310, y, 270))}${each([316, 446], x => basket(x, 336, 116, 80))}${towels(326, 470)}${plant(500, 470, 0.26)}
  ${shade(1030, 440, 270, 50)}${cabinet(1020, 220, 270, 220, 70, SAGE, 2)}${each([310, 1004], x => cabinet(x, 610, 286, 220, 160, SAGE, 2))}
  ${washer(602)}${washer(802)}${solid(300, 592, 1000, 18, 0, 176, OAK)}
  ${at(80, tap(1120, 592), towels(862, 592), lit(400, 522, 44, 70, NAVY, 12), lit(456, 538, 36, 54, CLAY, 10), rect(412, 510, 20, 14, WHITE, 3))}
  ${at(180, lit(1050, 590, 190, 80, '#ffffff', 10))}${floorShadow(400, 140, 420)}${at(420, towels(423, 716), basket(400, 830, 140, 124))}`;
