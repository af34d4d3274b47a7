import { ASSUMPTIONS } from '@gablewise/core/investment';
import {
  describeAssumptions,
  markAsUsers,
} from '@gablewise/core/investmentText';
import { useState } from 'react';
import ValueSlider from '../../../components/forms/ValueSlider';
import {
  Button,
  Card,
  Divider,
  SectionTitle,
  Stack,
} from '../../../components/kit';
import AssumptionField from './AssumptionField';

// The usual range of each; the field beside it takes any allowed value.
const SLIDERS = {
  downPaymentPct: { max: 100, step: 1 },
  interestRatePct: { max: 15, step: 0.125 },
  loanTermYears: { max: 40, step: 1 },
  vacancyPct: { max: 30, step: 1 },
  expensePct: { max: 80, step: 1 },
};

const HINTS = {
  vacancyPct: 'Time without a tenant',
  expensePct: 'Rent spent on tax, insurance, upkeep',
  appreciationPct: 'Growth in value each year',
};

const AssumptionsCard = ({ report, display, assumptions }) => {
  // Remounting the rows drops whatever is half typed in them.
  const [edition, setEdition] = useState(0);
  const afresh = change => value => {
    change(value);
    setEdition(edition + 1);
  };

  const { askingPrice } = report.property;
  const isAtAsking = report.assumptions.purchasePrice === askingPrice;
  const rows = describeAssumptions(report, display);
  const renderField = ({ key, label, value, originalText }) => (
    <AssumptionField
      key={key + edition}
      name={key}
      label={label}
      savedValue={value}
      hint={originalText ? markAsUsers(originalText) : HINTS[key]}
      isUsers={Boolean(originalText)}

      display={display}
      assumptions={assumptions}
    />
  );

  const renderWithSlider = row => (
    <Stack key={row.key}>
      {renderField(row)}
      <ValueSlider
        label={row.label}
        min={ASSUMPTIONS[row.key].min}
        {...SLIDERS[row.key]}
        value={row.value}
        onDrag={value => assumptions.drag(row.key, value)}
        onRelease={afresh(value => assumptions.save(row.key, value))}
      />
    </Stack>
  );

  return (
    <Card gap={6}>
      <SectionTitle
        icon="tune-variant"
        title="Assumptions"
        aside={
          <Button
            compact
            kind="plain"
            title="Reset"
            onPress={afresh(assumptions.reset)}
          />
        }
      />
      {rows.filter(({ key }) => SLIDERS[key]).map(renderWithSlider)}
      <Divider />
      {rows.filter(({ key }) => !SLIDERS[key]).map(renderField)}
      {askingPrice != null && (
        <Button
          compact
          kind="tinted"
          icon="tag-outline"
          title={
            isAtAsking
              ? 'Buy at the estimate'
              : `Buy at asking, ${display.money(askingPrice)}`
          }
          onPress={afresh(() =>
            assumptions.save('purchasePrice', isAtAsking ? null : askingPrice),
          )}
        />
      )}
    </Card>
  );
};

export default AssumptionsCard;
