import { useIsFocused } from '@react-navigation/native';
import Overlay from '../../components/overlays/Overlay';
import DeleteReportDialog from './DeleteReportDialog';
import DiscardChangesDialog from './DiscardChangesDialog';
import RenameDialog from './RenameDialog';
import ReportMenu from './ReportMenu';
import SendSheet from './sending/SendSheet';

const PANELS = {
  menu: ['Report actions', ReportMenu],
  send: ['Send to lender', SendSheet],
  rename: ['Rename report', RenameDialog],
  delete: ['Delete this report?', DeleteReportDialog],
  discard: ['Discard your changes?', DiscardChangesDialog],
};

/** The sheet or dialog over a report. It waits under any screen that it opens. */
const ReportPanel = ({ name, record, onOpen }) => {
  const [title, Panel] = PANELS[name];
  const close = () => onOpen(null);
  return (
    useIsFocused() && (
      <Overlay label={title} onClose={close}>
        <Panel title={title} record={record} onOpen={onOpen} onClose={close} />
      </Overlay>
    )
  );
};

export default ReportPanel;
