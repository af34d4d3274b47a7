import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import Dialog from './Dialog';
import Overlay from './Overlay';

/** Asks before something that cannot be undone, and closes either way. */
const ConfirmDialog = ({ action, onConfirm, ...props }) => {
  useEffect(() => Keyboard.dismiss(), []);
  const confirm = () => {
    props.onClose();
    onConfirm();
  };
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Dialog
        confirm={{ title: action, kind: 'danger', onPress: confirm }}
        {...props}
      />
    </Overlay>
  );
};

export default ConfirmDialog;
