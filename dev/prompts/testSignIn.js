import { Avatar, ListRow } from '../../src/components/kit';
import Sheet from '../../src/components/overlays/Sheet';
import { fetchIdToken, TEST_LOGINS } from '../testLogins';
import { ask } from './PromptHost';

const AccountChooser = ({ title, onAnswer, onClose }) => (
  <Sheet
    title={title}
    subtitle="Test logins, in place of Google's chooser"
    onClose={onClose}
  >
    {TEST_LOGINS.map(({ name, email, detail }) => (
      <ListRow
        key={email}
        label={name}
        leading={<Avatar name={name} />}
        title={name}
        detail={`${email} · ${detail}`}
        onPress={() => onAnswer(email)}
      />
    ))}
  </Sheet>
);

export const createTestSignIn = serverUrl => ({
  signIn: async () => {
    const email = await ask('Choose an account', AccountChooser);
    return email && fetchIdToken(serverUrl, email);
  },
  signOut: async () => {},
});
