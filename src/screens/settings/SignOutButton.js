import { countOf } from '@gablewise/core/format';
import { useState } from 'react';
import { Button } from '../../components/kit';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { useStores, useWorkspace } from '../../hooks/useStores';
import { isWaitingOnPhone } from '../../stores/sending';

const SignOutButton = () => {
  const { signOut } = useStores().session;
  const { shares, deletions } = useWorkspace();
  const [waiting, setWaiting] = useState(null);

  const signOutOrWarn = () => {
    const counts = Object.entries({
      send: shares.all().filter(isWaitingOnPhone).length,
      deletion: deletions.all().length,
    });
    const words = counts
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => countOf(count, noun));
    return words.length > 0 ? setWaiting(words.join(' and ')) : signOut();
  };

  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        title="Sign out"
        onPress={signOutOrWarn}
      />
      {waiting && (
        <ConfirmDialog
          title="Sign out now?"
          message={`${waiting} will wait on this phone until you sign in again.`}
          action="Sign out"
          onConfirm={signOut}
          onClose={() => setWaiting(null)}
        />
      )}
    </>
  );
};

export default SignOutButton;
