import { AppText, Button } from '../../../src/components/kit';
import Sheet from '../../../src/components/overlays/Sheet';

const SharePrompt = ({ title, message, url, onClose }) => (
  <Sheet
    title={title}
    subtitle="In place of the phone's share sheet"
    onClose={onClose}
  >
    <AppText>{message}</AppText>
    <AppText selectable tone="link">
      {url}
    </AppText>
    <Button
      icon="open-in-new"
      title="Open the link"
      onPress={() => window.open(url)}
    />
  </Sheet>
);

export default SharePrompt;
