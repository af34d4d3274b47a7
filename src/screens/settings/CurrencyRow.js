import { currencyName } from '@gablewise/core/countries';
import { formatDate } from '@gablewise/core/format';
import { useState } from 'react';
import { ListRow } from '../../components/kit';
import OptionSheet from '../../components/overlays/OptionSheet';
import { useSetting, useStores } from '../../hooks/useStores';

const OWN_CURRENCY = { value: null, title: "Each report's own currency" };

const CurrencyRow = () => {
  const { settings } = useStores();
  const currency = useSetting('currency');
  const { rates = {}, asOf, source } = useSetting('rates') ?? {};
  const [isOpen, setIsOpen] = useState(false);
  const others = Object.keys(rates)
    .sort()
    .map(code => ({ value: code, title: code, detail: currencyName(code) }));

  return (
    <>
      <ListRow
        icon="cash-multiple"
        title="Currency"
        detail={
          rates[currency]
            ? `${currency}, at the rates of ${formatDate(asOf)}`
            : OWN_CURRENCY.title
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Currency"
          subtitle={
            asOf
              ? `Rates: ${source}, ${formatDate(asOf)}.`
              : 'No exchange rates are available yet.'
          }
          options={[OWN_CURRENCY, ...others]}
          value={currency}
          onChange={code => settings.change({ currency: code })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default CurrencyRow;
