import { mapValues } from '@gablewise/core/fields';
import { lenderSchema } from '@gablewise/core/lender';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import TextField from '../../components/forms/TextField';
import { Button, Card, IconButton } from '../../components/kit';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { useForm } from '../../hooks/useForm';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useWorkspace } from '../../hooks/useStores';
import { formErrors } from '../../utils/formErrors';

const LenderEditScreen = ({ navigation, route }) => {
  const saved = route.params?.lender;
  const { services, lenders } = useWorkspace();
  const [lender] = useState(
    () => saved ?? { id: uuid(), createdAt: services.now().toISOString() },
  );
  const [question, setQuestion] = useState(null);
  const [isDone, setIsDone] = useState(false);

  const { field, submit, dirty } = useForm({
    initialValues: mapValues(
      lenderSchema.shape,
      (_, name) => lender[name] ?? '',
    ),
    order: Object.keys(lenderSchema.shape),
    validate: values => formErrors(lenderSchema.safeParse(values)),
    onSubmit: values => {
      lenders.put({ ...lender, ...lenderSchema.parse(values) });
      setIsDone(true);
    },
  });

  usePreventRemove(dirty && !isDone, ({ data }) =>
    setQuestion({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      cancelTitle: 'Keep editing',
      action: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  useLeaveWhen(isDone);

  const askToDelete = () =>
    setQuestion({
      title: 'Delete this lender?',
      message: `Reports already sent or queued to ${saved.name} are not affected.`,
      action: 'Delete',
      onConfirm: () => {
        lenders.remove(saved.id);
        setIsDone(true);
      },
    });

  return (
    <Page
      header={
        <PageHeader
          title={saved ? 'Edit lender' : 'New lender'}
          subtitle="Kept on this phone"
          aside={
            saved && (
              <IconButton
                icon="trash-can-outline"
                label="Delete lender"
                tone="white"
                onPress={askToDelete}
              />
            )
          }
        />
      }
      footer={<Button icon="check" title="Save" onPress={submit} />}
    >
      <Card>
        <TextField
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
          {...field('name')}
        />
        <TextField
          label="Company (optional)"
          icon="bank-outline"
          autoCapitalize="words"
          {...field('company')}
        />
        <TextField
          label="Email"
          icon="email-outline"
          autoCapitalize="none"
          inputMode="email"
          {...field('email')}
        />
        <TextField
          label="Note (optional)"
          icon="note-text-outline"
          multiline
          autoCorrect
          {...field('note')}
          returnKeyType="default"
          submitBehavior="newline"
        />
      </Card>
      {question && (
        <ConfirmDialog {...question} onClose={() => setQuestion(null)} />
      )}
    </Page>
  );
};

export default LenderEditScreen;
