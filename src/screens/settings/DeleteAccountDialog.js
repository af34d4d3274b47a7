import { useState } from 'react';
import TextField from '../../components/forms/TextField';
import Dialog from '../../components/overlays/Dialog';
import Overlay from '../../components/overlays/Overlay';
import { useIsOnline, useStores } from '../../hooks/useStores';
import OfflineBanner from '../common/OfflineBanner';

const TITLE = 'Delete your account?';
const WORD = 'DELETE';

const DeleteAccountDialog = ({ onClose }) => {
  const { session } = useStores();
  const isOnline = useIsOnline();
  const [typed, setTyped] = useState('');
  const [{ isBusy, message }, setAttempt] = useState({});

  const deleteAccount = () => {
    setAttempt({ isBusy: true });
    session.deleteAccount().catch(setAttempt);
  };

  return (
    <Overlay label={TITLE} onClose={onClose}>
      <Dialog
        title={TITLE}
        message="Every report, photo and lender is removed, and the links you have sent stop working. This cannot be undone."
        confirm={{
          title: 'Delete',
          kind: 'danger',
          isBusy,
          disabled: typed.trim().toUpperCase() !== WORD || !isOnline,
          onPress: deleteAccount,
        }}
        onClose={onClose}
      >
        <OfflineBanner message="Deleting an account needs a connection." />
        <TextField
          label={`Type ${WORD} to confirm`}
          icon="alert-outline"
          autoCapitalize="characters"
          value={typed}
          error={message}
          onChangeText={setTyped}
        />
      </Dialog>
    </Overlay>
  );
};

export default DeleteAccountDialog;
