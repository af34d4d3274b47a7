const ROOMS = [
  ['Front', 'exterior'],
  ['Kitchen', 'kitchen'],
  ['Living room', 'living'],
  ['Main bedroom', 'bedroom'],
  ['Bathroom', 'bathroom'],
  ['Dining room', 'dining'],
  ['Back yard', 'yard'],
  ['Second bedroom', 'bedroom'],
  ['Laundry', 'utility'],
  ['Brick townhouse', 'exterior'],
  ['Modern house', 'exterior'],
  ['Red cottage', 'exterior'],
];

export const DRAWN_ROOMS = ROOMS.map(([name, room], index) => ({
  name,
  room,
  width: 1600,
  height: 1200,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200"><rect width="1600" height="1200" fill="hsl(${200 + index * 30},50%,80%)"/><path d="M500 900V560l300-260 300 260v340z" fill="#fff"/></svg>`,
}));
