import { useColorScheme } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import Overlay from '../../src/components/overlays/Overlay';
import { THEMES } from '../../src/constants/theme';
import { ThemeContext } from '../../src/utils/theming';

const INSETS = { top: 24, right: 0, bottom: 8, left: 0 };
const prompts = createStore(() => ({ open: null }));

/** Shows a sheet where the system would show its own. Closing it answers null. */
export const ask = (title, Prompt, props) =>
  new Promise(resolve => {
    const answer = value => {
      prompts.setState({ open: null });
      resolve(value);
    };
    prompts.setState({ open: { title, Prompt, props, answer } });
  });

const PromptHost = () => {
  const { open } = useStore(prompts);
  const theme = THEMES[useColorScheme()] ?? THEMES.light;
  if (!open) return null;

  const { title, Prompt, props, answer } = open;
  const close = () => answer(null);
  return (
    <ThemeContext value={theme}>
      <SafeAreaInsetsContext value={INSETS}>
        <Overlay label={title} onClose={close}>
          <Prompt {...props} title={title} onAnswer={answer} onClose={close} />
        </Overlay>
      </SafeAreaInsetsContext>
    </ThemeContext>
  );
};

export default PromptHost;
