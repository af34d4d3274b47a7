import { findCountry } from '@gablewise/core/countries';
import { useState } from 'react';
import { Button } from '../../components/kit';
import Page from '../../components/layout/Page';
import { useForm } from '../../hooks/useForm';
import { useSetting, useWorkspace } from '../../hooks/useStores';
import {
  formFromProperty,
  formInUnits,
  readAddressForm,
} from '../../utils/addressForm';
import HomeFields from './HomeFields';
import LocationFields from './LocationFields';
import MoreFields from './MoreFields';
import StepHeader from './StepHeader';
import { useDraftRecord } from './useDraftRecord';

const FIELD_ORDER = [
  'street',
  'city',
  'region',
  'postalCode',
  'beds',
  'baths',
  'sqft',
  'askingPrice',
  'unit',
  'yearBuilt',
  'lotSqft',
];

const AddressScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const { services, drafts, library } = useWorkspace();
  const record = useDraftRecord(id);
  const units = useSetting('units');

  const [initialValues] = useState(() => {
    if (record?.draft) return formInUnits(record.draft.form, units);
    const country = findCountry(services.region)?.code ?? 'US';
    return formFromProperty(
      library.getState()[id]?.property ?? { country },
      units,
    );
  });

  const form = useForm({
    initialValues,
    order: FIELD_ORDER,
    validate: values => readAddressForm(values, services.now()).errors,
    onChange: values => drafts.saveAddress(id, values),
    onSubmit: async values => {
      drafts.saveAddress(
        id,
        values,
        readAddressForm(values, services.now()).property,
      );
      navigation.navigate('Photos', { id });
    },
  });

  const header = record?.summary
    ? {
        title: 'Edit details',
        subtitle: 'The report stays as it is until you generate again',
      }
    : { title: 'New report', subtitle: 'Start with where the home is' };

  return (
    <Page
      header={<StepHeader step={1} record={record} {...header} />}
      footer={<Button title="Next" onPress={form.submit} />}
    >
      <LocationFields form={form} />
      <HomeFields form={form} />
      <MoreFields form={form} />
    </Page>
  );
};

export default AddressScreen;
