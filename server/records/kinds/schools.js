import {
  countryColumn,
  number,
  optional,
  period,
  positionColumns,
  required,
  text,
} from '../reading/columns.js';
import { Skip, UNREADABLE } from '../reading/problems.js';
import { columnList } from './sql.js';

// A span of grades, such as K-8, has each level whose middle grade it includes.
const LEVELS = [
  { level: 'elementary', words: /elem|primary|^es?$/i, grade: 3 },
  {
    level: 'middle',
    words: /middle|intermediate|j\w*r\W*high|^ms?$/i,
    grade: 7,
  },
  { level: 'high', words: /(?<!j\w*r\W*)high|secondary|^hs?$/i, grade: 10 },
];
const GRADES = /^(?:pre-?k|[pt]?kg?|(\d+)) ?(?:[-–]|to) ?(\d+)$/i;

const readLevels = cell => {
  const [, lowest = 0, highest] = GRADES.exec(cell) ?? [];
  const found = LEVELS.filter(({ words, grade }) =>
    highest
      ? lowest <= grade && grade <= Math.max(highest, LEVELS[0].grade)
      : words.test(cell),
  );
  return found.length > 0 ? found.map(({ level }) => level) : UNREADABLE;
};

const outOfTen = context => {
  const read = number({ min: 1, max: 10, integer: true })(context);
  return cell => read(cell.replace(/ ?(\/|out of) ?10$/i, ''));
};

const layout = {
  columns: {
    country: countryColumn,
    name: required('school name, name, school, sch name', text),
    levels: required(
      'level, school level, grades, grade range',
      () => readLevels,
    ),
    ...positionColumns,
    rating: optional('rating, school rating, rating 1-10', outOfTen),
    date: optional('date, as of', period),
  },
  toRecords: ({ country, levels, date, ...school }, { today }) =>
    school.latitude === 0 && school.longitude === 0
      ? new Skip('position missing')
      : levels.map(level => ({ ...school, level, asOf: date ?? today })),
};

const fields = ['name', 'level', 'rating', 'latitude', 'longitude', 'asOf'];

// Lists place one school a little differently: 0.01° is about a kilometre.
const sameSchool = other => `
  (${other}.country, lower(${other}.name), ${other}.level) =
    (incoming.country, lower(incoming.name), incoming.level)
  AND abs(${other}.latitude - incoming.latitude) < 0.01
  AND abs(${other}.longitude - incoming.longitude) < 0.01`;

const rank = table => `(${table}.as_of, coalesce(${table}.rating, 0),
  ${table}.latitude, ${table}.longitude, ${table}.ctid)`;

const facts = table =>
  `(${table}.rating, ${table}.latitude, ${table}.longitude, ${table}.source)`;

export const schools = {
  about: 'Schools with their ratings (your own list; load places too)',
  source: 'School list',
  layouts: [layout],
  table: 'schools',
  fields,
  prune: `
    DELETE FROM incoming USING incoming twin
    WHERE ${sameSchool('twin')} AND ${rank('twin')} > ${rank('incoming')};
    DELETE FROM schools USING incoming
    WHERE ${sameSchool('schools')} AND incoming.as_of >= schools.as_of
      AND ${facts('incoming')} IS DISTINCT FROM ${facts('schools')}`,
  merge: [
    `INSERT INTO schools (country, source, ${columnList(fields)})
     SELECT country, source, ${columnList(fields)} FROM incoming
     WHERE NOT EXISTS (SELECT FROM schools WHERE ${sameSchool('schools')})
     RETURNING level`,
  ],
};
