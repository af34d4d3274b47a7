import { formatNumber } from '@gablewise/core/format';
import { ASSUMPTIONS } from '@gablewise/core/investment';
import { parseTypedNumber } from '@gablewise/core/typedNumber';
import { memo, useState } from 'react';
import { useStore } from 'zustand';
import NumberBox from '../../../components/forms/NumberBox';
import { AppText, Row, Stack } from '../../../components/kit';

// Money is typed in the currency on display, and kept in the report's own.
const notationOf = (name, display) => {
  if (name === 'loanTermYears') return { unit: 'years', rate: 1, digits: 0 };
  if (name.endsWith('Pct')) return { unit: '%', rate: 1, digits: 3 };
  return {
    unit: display.symbol,
    rate: display.rate,
    digits: 0,
    isUnitFirst: true,
  };
};

const AssumptionField = ({
  name,
  label,
  savedValue,
  hint,
  isUsers,
  display,
  assumptions,
}) => {
  const { unit, rate, digits, isUnitFirst } = notationOf(name, display);
  const rule = ASSUMPTIONS[name];
  const draggedValue = useStore(assumptions.dragged, dragged => dragged[name]);
  const [typing, setTyping] = useState(null);
  const value = draggedValue ?? savedValue;
  if (typing && draggedValue != null) setTyping(null);

  const type = text => {
    const before = typing ? typing.before : savedValue;
    const { value: typed, error } = parseTypedNumber(text, {
      ...rule,
      min: rule.min * rate,
      max: rule.max * rate,
      unit,
    });
    setTyping({ text, error, before });
    // "150" passes through 15: a wrong entry must not leave its prefix in force.
    assumptions.save(name, error ? before : typed && typed / rate);
  };

  return (
    <Stack>
      <Row>
        <Stack grow>
          <AppText variant="label">{label}</AppText>
          {hint && (
            <AppText variant="caption" tone={isUsers ? 'link' : 'muted'}>
              {hint}
            </AppText>
          )}
        </Stack>
        <NumberBox
          label={label}
          unit={unit}
          isUnitFirst={isUnitFirst}
          allowsMinus={rule.min < 0}
          isInvalid={Boolean(typing?.error)}
          value={
            typing?.text ??
            (value == null
              ? ''
              : formatNumber(
                  rate === 1 ? value : display.convert(value),
                  digits,
                ))
          }
          onChangeText={type}
          onBlur={() => typing?.error || setTyping(null)}
        />
      </Row>
      {typing?.error && (
        <AppText role="alert" variant="caption" tone="danger" align="right">
          {typing.error}
        </AppText>
      )}
    </Stack>
  );
};

export default memo(AssumptionField);
