import {
  formFromProperty,
  formInUnits,
  readAddressForm,
} from '../../../src/utils/addressForm';
import { dragCrop } from '../../../src/utils/photoGeometry';
import { fold, matcherFor } from '../../../src/utils/search';
import { readyReport } from '../../support/readyReport';

const NOW = new Date('2027-01-08');
const { property } = readyReport();
const form = formFromProperty(property, 'sqft');

test('a property survives the form in either unit', () => {
  const metric = formInUnits(form, 'sqm');
  expect(metric.sqft).toBe('148.6');
  expect(readAddressForm(form, NOW)).toEqual({ property, errors: {} });
  expect(readAddressForm(metric, NOW)).toEqual({ property, errors: {} });
});

test('each wrong field gets its own message', () => {
  const wrong = {
    ...form,
    city: ' ',
    postalCode: 'ABC',
    beds: '2.5',
    yearBuilt: '2094',
    askingPrice: 'lots',
  };
  expect(readAddressForm(wrong, NOW).errors).toEqual({
    city: 'Enter the city.',
    postalCode: 'Check the postal code.',
    beds: 'Enter a whole number.',
    yearBuilt: 'Enter a year, such as 1994.',
    askingPrice: 'Enter a number.',
  });
});

test('a crop stays inside its photo and never collapses', () => {
  const crop = { x: 100, y: 100, width: 400, height: 400 };
  const drag = (edge, by) =>
    dragCrop(
      crop,
      { width: 1000, height: 800 },
      { x: edge, y: edge },
      { x: by, y: by },
    );
  expect(drag('both', 5000)).toEqual({
    x: 600,
    y: 400,
    width: 400,
    height: 400,
  });
  expect(drag('start', -5000)).toEqual({ x: 0, y: 0, width: 500, height: 500 });
  expect(drag('end', -5000)).toEqual({
    x: 100,
    y: 100,
    width: 150,
    height: 120,
  });
});

test('search ignores case, accents, punctuation and word order', () => {
  const address = fold("12 O'Peña St., Santa Fe");
  expect(
    ['santa, 12', 'OPENA st', 'elm'].map(query => matcherFor(query)(address)),
  ).toEqual([true, true, false]);
});
