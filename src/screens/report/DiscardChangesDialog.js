import Dialog from '../../components/overlays/Dialog';
import { useWorkspace } from '../../hooks/useStores';

const DiscardChangesDialog = ({ title, record, onClose }) => {
  const { drafts } = useWorkspace();
  const discard = () => {
    if (record.draft) drafts.discard(record.id);
    onClose();
  };
  return (
    <Dialog
      title={title}
      message="The details and photos that you changed go back to those of this report."
      confirm={{ title: 'Discard', kind: 'danger', onPress: discard }}
      onClose={onClose}
    />
  );
};

export default DiscardChangesDialog;
