import { findCountry } from '@gablewise/core/countries';
import { UNITS } from '@gablewise/core/display';
import TextField from '../../components/forms/TextField';
import { AppText, Card, Chip, Row, SectionTitle } from '../../components/kit';

const HomeFields = ({ form: { field, values } }) => (
  <Card>
    <SectionTitle
      icon="floor-plan"
      title="About the home"
      aside={<Chip title="Optional" tone="neutral" />}
    />
    <Row gap={12} align="flex-start" wrap>
      <TextField
        half
        label="Beds"
        icon="bed-outline"
        inputMode="numeric"
        {...field('beds')}
      />
      <TextField
        half
        label="Baths"
        icon="bathtub-outline"
        inputMode="decimal"
        {...field('baths')}
      />
    </Row>
    <TextField
      label={`Floor area (${UNITS[values.units].areaUnit})`}
      icon="ruler-square"
      inputMode="decimal"
      {...field('sqft')}
    />
    <TextField
      label={`Asking price (${findCountry(values.country).currency})`}
      icon="tag-outline"
      inputMode="decimal"
      {...field('askingPrice')}
    />
    <AppText variant="caption" tone="muted">
      The floor area narrows the estimate most. The asking price is only
      compared with the result.
    </AppText>
  </Card>
);

export default HomeFields;
