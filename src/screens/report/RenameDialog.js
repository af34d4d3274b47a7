import { reportEditsSchema } from '@gablewise/core/reportEdits';
import TextField from '../../components/forms/TextField';
import Dialog from '../../components/overlays/Dialog';
import { useForm } from '../../hooks/useForm';
import { useWorkspace } from '../../hooks/useStores';
import { formErrors } from '../../utils/formErrors';
import { titleOf } from '../../utils/reportRecord';

const RenameDialog = ({ title, record, onClose }) => {
  const { library } = useWorkspace();
  const { field, submit } = useForm({
    initialValues: { title: titleOf(record) },
    order: ['title'],
    validate: values => formErrors(reportEditsSchema.safeParse(values)),
    onSubmit: values => {
      library.edit(record.id, reportEditsSchema.parse(values));
      onClose();
    },
  });
  return (
    <Dialog
      title={title}
      message="Lenders see this name too."
      confirm={{ title: 'Save', onPress: submit }}
      onClose={onClose}
    >
      <TextField
        label="Report name"
        icon="rename-outline"
        autoFocus
        selectTextOnFocus
        {...field('title')}
        returnKeyType="done"
      />
    </Dialog>
  );
};

export default RenameDialog;
