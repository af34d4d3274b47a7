import { UNITS } from '@gablewise/core/display';
import { PROPERTY_TYPE_LABELS } from '@gablewise/core/labels';
import { useState } from 'react';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { Card, Icon, ListRow, Row } from '../../components/kit';

const NAMES = ['unit', 'propertyType', 'yearBuilt', 'lotSqft'];

const TYPE_OPTIONS = Object.entries({
  ...PROPERTY_TYPE_LABELS,
  '': 'Not sure',
}).map(([value, title]) => ({ value, title }));

const MoreFields = ({ form: { field, values, errors, setValue } }) => {
  const [isOpen, setIsOpen] = useState(NAMES.some(name => values[name]));
  // Closing would hide the error that blocks Next.
  const toggle = () => setIsOpen(!isOpen || NAMES.some(name => errors[name]));

  return (
    <Card>
      <ListRow
        icon="tune-variant"
        title="More details"
        detail="Unit, type, year built and lot"
        aria-expanded={isOpen}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        }
        onPress={toggle}
      />
      {isOpen && (
        <>
          <SelectField
            label="Property type"
            icon="home-city-outline"
            options={TYPE_OPTIONS}
            value={values.propertyType}
            onChange={type => setValue('propertyType', type)}
          />
          <Row gap={12} align="flex-start" wrap>
            <TextField half label="Unit" icon="door" {...field('unit')} />
            <TextField
              half
              label="Year built"
              icon="calendar-blank-outline"
              inputMode="numeric"
              {...field('yearBuilt')}
            />
          </Row>
          <TextField
            label={`Lot size (${UNITS[values.units].areaUnit})`}
            icon="fence"
            inputMode="decimal"
            {...field('lotSqft')}
          />
        </>
      )}
    </Card>
  );
};

export default MoreFields;
