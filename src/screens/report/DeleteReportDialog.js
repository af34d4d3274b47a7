import { countOf } from '@gablewise/core/format';
import Dialog from '../../components/overlays/Dialog';
import { useShares } from '../../hooks/useShares';
import { useIsOnline, useWorkspace } from '../../hooks/useStores';
import { showToast } from '../../utils/toast';

const DeleteReportDialog = ({ title, record, onClose }) => {
  const { library } = useWorkspace();
  const { queued } = useShares(record.id);
  const when = useIsOnline() ? '' : ' once you are online';
  const cancelled =
    queued.length > 0
      ? ` ${countOf(queued.length, 'queued send')} will be cancelled.`
      : '';

  const remove = () => {
    library.remove(record.id);
    showToast('success', 'Report deleted');
  };

  return (
    <Dialog
      title={title}
      message={`Its photos are removed, and links you have sent stop working${when}.${cancelled} This cannot be undone.`}
      confirm={{ title: 'Delete', kind: 'danger', onPress: remove }}
      onClose={onClose}
    />
  );
};

export default DeleteReportDialog;
