import { COUNTRIES } from '@gablewise/core/countries';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { Card, Row, SectionTitle } from '../../components/kit';
import { fold } from '../../utils/search';

const OTHER_NAMES = {
  US: 'USA America',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  AE: 'UAE',
  NL: 'Holland',
};

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name }) => ({
  value: code,
  title: name,
  otherNames: OTHER_NAMES[code],
  sortKey: fold(name),
})).sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));

const LocationFields = ({ form: { field, values, setValue } }) => (
  <Card>
    <SectionTitle icon="map-marker-outline" title="Address" />
    <TextField
      label="Street address"
      icon="home-outline"
      autoCapitalize="words"
      {...field('street')}
    />
    <TextField
      label="City"
      icon="city-variant-outline"
      autoCapitalize="words"
      {...field('city')}
    />
    <Row gap={12} align="flex-start" wrap>
      <TextField
        half
        label="State or region"
        icon="map-outline"
        autoCapitalize="words"
        {...field('region')}
      />
      <TextField
        half
        label="Postal code"
        icon="mailbox-outline"
        autoCapitalize="characters"
        inputMode={values.country === 'US' ? 'numeric' : 'text'}
        {...field('postalCode')}
      />
    </Row>
    <SelectField
      label="Country"
      icon="earth"
      options={COUNTRY_OPTIONS}
      value={values.country}
      onChange={code => setValue('country', code)}
    />
  </Card>
);

export default LocationFields;
