import { BRASS, CLAY, INK, NAVY, OAK, WALNUT, WHITE } from './colors.js';
import { sofa, table } from './furniture.js';
import {
  AUTUMN,
  BLOSSOM,
  EVENING,
  lemons,
  pine,
  plant,
  shrub,
  tree,
} from './greenery.js';
import {
  chimney,
  entrance,
  fence,
  gable,
  landscape,
  lantern,
  roof,
  sash,
} from './outdoors.js';
import { at, planks, solid } from './room.js';
import {
  clad,
  disc,
  each,
  glow,
  line,
  lit,
  oval,
  rect,
  repeat,
  shade,
  shape,
} from './shapes.js';

const SLATE = '#566070';
const BLUE = '#62859f';
const RED = '#b0402f';
const FLOWERS = ['#f7c6d4', null, '#fff6e2', '#b9a6ea'];

const border = (places, y, scale) =>
  each(places, (x, i) =>
    shrub(x, y + (i % 2) * 8, scale - (i % 2) * 0.08, FLOWERS[i % 4]),
  );

export const craftsman = `${landscape('day')}${pine(1270, 850, 1.8)}${tree(230, 860, 1.9)}${chimney(1050, 262)}
  ${clad('M560 440h640v420H560z', BLUE, 'siding')}${roof(530, 440, 700, 130, 110, SLATE)}${sash(1040, 486, 90, 92, NAVY)}
  ${gable(640, 420, 330, 160, '#7397b0', 'siding')}${sash(716, 450, 76, 116)}${sash(818, 450, 76, 116)}${disc(805, 360, 26, WHITE)}${disc(805, 360, 18, NAVY)}
  ${clad('M650 640h550v200H650z', BLUE, 'siding')}${sash(966, 684, 80, 66)}${sash(1070, 684, 80, 66)}${clad('M640 828h580v34H640z', '#b3a590', 'slate')}${entrance(805, '#d9913a')}
  ${line(`M920 770h280${repeat(14, i => `M${930 + i * 20} 770v56`)}`, WHITE, 6)}
  ${each([680, 908, 1186], x => lit(x, 650, 22, 130, WHITE) + clad(`M${x - 8} 776h38v86h-38z`, '#c2b39c', 'slate'))}${roof(620, 644, 620, 50, 40, SLATE)}
  ${gable(350, 640, 300, 130, '#7397b0', 'siding')}${sash(478, 584, 44, 50)}${lit(388, 690, 224, 170, WHITE)}${shade(388, 690, 224, 20)}
  ${repeat(16, i => rect(400 + (i % 4) * 52, 706 + Math.floor(i / 4) * 38, 44, 28, i < 4 ? 'url(#glass)' : '#00000012'))}
  ${shape('M384 860h232L470 1200H-60z', '#cfc7ba', 'url(#sheen)')}${border([950, 1030, 1110, 1190, 1270], 886, 0.44)}${shrub(672, 890, 0.4, '#f7c6d4')}
  ${tree(1450, 990, 1.9, BLOSSOM)}${border([1230, 1370, 1500], 1140, 0.9)}`;

export const brickHouse = `${landscape('golden', AUTUMN)}${tree(250, 870, 2.2, AUTUMN)}${tree(1370, 870, 2, AUTUMN)}${chimney(510, 216)}${chimney(1034, 216)}
  ${clad('M450 410h700v450H450z', '#b05c40', 'brick')}${roof(424, 410, 752, 150, 90, '#48505e')}${lit(450, 606, 700, 12, '#e6d7bf')}
  ${each([630, 800, 970], x => shape(`M${x - 42} 388v-76h-12l54-40 54 40h-12v76z`, WHITE, 'url(#sheen)') + sash(x - 24, 322, 48, 54))}
  ${repeat(35, i => rect(455 + i * 20, 421, 10, 10, WHITE))}${sash(762, 470, 76, 100)}
  ${each([540, 976], x => sash(x, 466, 84, 112, INK) + sash(x, 664, 84, 130, INK))}${entrance(800, '#22483f')}
  ${shade(700, 650, 200, 30)}${shape('M684 652v-14l116-50 116 50v14z', WHITE, 'url(#sheen)')}${each([694, 890], x => lit(x, 652, 16, 208, WHITE))}
  ${each([470, 550, 630, 970, 1050, 1130], x => shrub(x, 884, 0.42))}${fence(-10, 1050, 23, INK, 7)}${fence(990, 1050, 23, INK, 7)}
  ${each([596, 948], x => clad(`M${x} 930h56v130h-56z`, '#b05c40', 'brick') + lit(x - 6, 918, 68, 14, WHITE) + lit(x + 11, 885, 34, 34, WHITE, 17))}`;

const glassWall = (
  x,
  y,
  panes,
  h,
) => `${glow(x + panes * 45, y + h / 2, panes * 76)}${rect(x, y, panes * 90, h, 'url(#lamplit)')}
  ${lit(x + 30, y + h - 52, 140, 34, '#c4824e', 10)}${lit(x + 20, y + h - 30, 160, 26, '#a9683f', 8)}${plant(x + panes * 90 - 46, y + h, 0.3, CLAY)}
  ${line(`M${x + 135} ${y}v36`, WALNUT, 2)}${glow(x + 135, y + 44, 60)}${disc(x + 135, y + 44, 12, '#fffbe8')}
  ${repeat(panes, i => line(`M${x + i * 90} ${y}h90v${h}h-90z`, INK, 6))}`;

export const modernHouse = `${landscape('dusk', EVENING)}${rect(0, 820, 1600, 380, '#14224a77')}${disc(1240, 190, 30, '#fff6e2')}${glow(1240, 190, 110)}
  ${pine(130, 870, 1.9, EVENING)}${pine(270, 860, 1.4, EVENING)}${tree(1420, 870, 1.9, EVENING)}
  ${lit(370, 610, 880, 250, '#ddd3cb')}${clad('M1090 440h110v420h-110z', '#6b6a72', 'slate')}${shade(370, 620, 880, 60)}
  ${clad('M440 370h560v240H440z', '#b57a48', 'boards')}${shade(440, 370, 560, 60)}${glassWall(590, 420, 4, 170)}${lit(400, 346, 650, 26, INK)}
  ${rect(1000, 540, 270, 62, '#cfe4f544')}${line('M1000 540h270v62', INK, 3)}${lit(330, 600, 960, 26, INK)}${glassWall(410, 664, 5, 186)}
  ${clad('M920 660h110v196H920z', '#b57a48', 'boards')}${line('M1012 730v64', INK, 5)}${lantern(892, 710)}${lantern(1058, 710)}${lit(340, 852, 940, 18, '#b9b0aa')}
  ${shape('M390 900h460l-30 190H170z', '#b9b0aa')}${shape('M404 910h432l-30 164H208z', '#3f86ad', 'url(#sunbeam)')}
  ${repeat(14, i => oval(440 + ((i * 131) % 330) - i * 7, 922 + i * 10, 44, 2, '#ffe9b477'))}
  ${repeat(6, i => lit(910 + i * 4, 884 + i * (30 + i * 5), 136 + i * 24, 20 + i * 8, '#b9b0aa', 3))}
  ${each([1130, 1220, 1310, 300], x => shrub(x, 896, 0.44, null, EVENING) + glow(x - 20, 890, 50))}${shrub(1500, 1190, 1.2, null, EVENING)}`;

export const cottage = `${landscape('day')}${pine(330, 850, 1.8)}${pine(170, 880, 2.2)}${pine(1300, 850, 1.5)}${tree(1470, 890, 1.8)}${chimney(1010, 410)}
  ${clad('M800 640h400v220H800z', RED, 'boards')}${roof(760, 640, 470, 170, 50, '#6b5a52')}${lit(1190, 650, 11, 210, WHITE)}${sash(1030, 696, 100, 92)}
  ${gable(440, 590, 500, 310, RED, 'boards')}${sash(648, 440, 84, 112, '#2f5146')}${each([496, 816], x => sash(x, 680, 68, 100))}
  ${entrance(690, '#2f5146')}${roof(604, 640, 172, 40, 26, '#6b5a52')}
  ${each([486, 806, 1036], x => repeat(3, i => shrub(x + 16 + i * 28, 800, 0.18, '#fbd3dc')) + lit(x, 794, 88, 20, WHITE))}
  ${border([440, 540, 850, 950, 1060, 1170], 896, 0.36)}${fence(-6, 1060, 19, WHITE, 18)}${fence(862, 1060, 27, WHITE, 18)}
  ${border([60, 200, 420, 980, 1240, 1380, 1540], 1120, 0.56)}`;

const stringLights = repeat(11, i => {
  const [x, y] = [450 + i * 70, 380 - (i - 5) ** 2 * 2.6];
  return glow(x, y, 40) + disc(x, y, 7, '#fffbe8');
});
const pergolaFrame = z =>
  each([400, 1178], x => solid(x, 290, 22, 540, z - 22, z, WALNUT)) +
  solid(360, 270, 880, 28, z - 10, z, WALNUT);

export const backYard = `${landscape('golden')}${tree(220, 800, 2.4)}${tree(1380, 800, 2.2, BLOSSOM)}${tree(860, 760, 1.3)}
  ${clad('M0 570h1600v256H0z', '#d2a878', 'boards')}${lit(0, 560, 1600, 14, OAK)}${border([40, 170, 300, 450, 1150, 1300, 1430, 1560], 840, 0.75)}
  ${planks('#c99a6b', 480)}${at(480, shade(230, 846, 1140, 30), lit(230, 830, 1140, 18, WALNUT))}${pergolaFrame(40)}
  ${repeat(10, i => solid(390 + i * 90, 252, 12, 20, 0, 380, OAK))}${sofa(500, 60, '#ece2d0')}${pergolaFrame(330)}
  ${at(330, line('M412 293Q800 453 1188 293', INK, 2), stringLights)}${table(680, 744, 240, 340, 440, WALNUT)}
  ${at(390, lemons(800, 744), plant(450, 830, 0.6, CLAY), plant(1150, 830, 0.55, BRASS))}${border([90, 250, 1350, 1510], 1170, 0.95)}`;
