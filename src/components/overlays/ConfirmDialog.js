import Dialog from './Dialog';
import Overlay from './Overlay';

/** Asks before something that cannot be undone. */
const ConfirmDialog = ({ action, onConfirm, ...props }) => (
  <Overlay label={props.title} onClose={props.onClose}>
    <Dialog
      confirm={{ title: action, kind: 'danger', onPress: onConfirm }}
      {...props}
    />
  </Overlay>
);

export default ConfirmDialog;
