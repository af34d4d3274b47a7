import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createDevApp } from '../createDevApp';
import { createBrowserServices } from './services';

// Without it, the browser keeps covered screens and tabs in the page.
enableScreens();

const [services] = await Promise.all([
  createBrowserServices(),
  ...[...document.fonts].map(font => font.load()),
]);
const DevApp = createDevApp(services);
createRoot(document.getElementById('root')).render(<DevApp />);
