import { UNITS } from '@gablewise/core/display';
import { mapValues } from '@gablewise/core/fields';
import { formatNumber } from '@gablewise/core/format';
import { PROPERTY_NUMBERS, propertySchema } from '@gablewise/core/property';
import { parseTypedNumber } from '@gablewise/core/typedNumber';
import { formErrors } from './formErrors';

// A form holds every field as typed, and the units that its areas were typed in.

const AREAS = ['sqft', 'lotSqft'];
const NEW_BUILD_YEARS = 3;

export const formFromProperty = (property, units) => ({
  ...mapValues(propertySchema.shape, (_, name) => {
    const value = property[name];
    if (value == null) return '';
    if (AREAS.includes(name))
      return formatNumber(value * UNITS[units].perSqft, 1);
    return name === 'askingPrice' ? formatNumber(value, 2) : String(value);
  }),
  units,
});

const readArea = (form, name) => {
  const { perSqft, areaUnit } = UNITS[form.units];
  const { min, max } = PROPERTY_NUMBERS[name];
  const { value, error } = parseTypedNumber(form[name], {
    min: min * perSqft,
    max: max * perSqft,
    unit: areaUnit,
  });
  return { error, value: value && Math.round(value / perSqft) };
};

export const formInUnits = (form, units) => {
  if (form.units === units) return form;
  const areas = AREAS.map(name => [
    name,
    formFromProperty({ [name]: readArea(form, name).value }, units)[name] ||
      form[name],
  ]);
  return { ...form, ...Object.fromEntries(areas), units };
};

/** {property, errors}: the property counts only when there are no errors. */
export const readAddressForm = (form, now) => {
  const numbers = mapValues(PROPERTY_NUMBERS, (rule, name) => {
    if (AREAS.includes(name)) return readArea(form, name);
    const typed = parseTypedNumber(form[name], rule);
    const isBadYear =
      name === 'yearBuilt' &&
      (typed.error || typed.value > now.getFullYear() + NEW_BUILD_YEARS);
    return isBadYear ? { error: 'Enter a year, such as 1994.' } : typed;
  });
  const result = propertySchema.safeParse({
    ...form,
    ...mapValues(numbers, ({ value }) => value),
    propertyType: form.propertyType || null,
  });
  const numberErrors = Object.entries(numbers).flatMap(([name, { error }]) =>
    error ? [[name, error]] : [],
  );
  return {
    property: result.data,
    errors: { ...formErrors(result), ...Object.fromEntries(numberErrors) },
  };
};
