import Dialog from '../../../src/components/overlays/Dialog';
import { ask } from '../../prompts/PromptHost';
import { isSwitchedOn, setSwitch } from '../switches';

const SystemSettings = ({ title, onAnswer, onClose }) => (
  <Dialog
    title={title}
    message="Let Gablewise use the camera and photos?"
    confirm={{ title: 'Allow', onPress: () => onAnswer(true) }}
    onClose={onClose}
  />
);

export const permissions = {
  request: async source => !isSwitchedOn(`deny-${source}`),
  openSettings: async () => {
    if (await ask("The phone's settings", SystemSettings)) {
      setSwitch('deny-camera', false);
      setSwitch('deny-gallery', false);
    }
  },
};
