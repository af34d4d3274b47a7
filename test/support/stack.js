import { startPreview } from '../../dev/preview/startPreview.js';
import { loadTown } from '../../dev/town/loadTown.js';
import { launchChromium } from './browser.js';
import { openPhone } from './phone.js';
import { startTestServer, TEST_NOW } from './server.js';

/** PostgreSQL, the server, the preview and Chromium, as `npm run dev` joins them. */
export const startStack = async (serveApp = startPreview) => {
  const server = await startTestServer({
    publicUrl: () => `${preview.url}api`,
  });
  const [preview, browser] = await Promise.all([
    serveApp({ serverUrl: server.url, port: 0 }),
    launchChromium(),
    loadTown(server.db, TEST_NOW),
  ]);
  const stack = {
    server,
    preview,
    browser,
    openPhone: options => openPhone(stack, options),
    close: async () => {
      await browser.close();
      await preview.close();
      await server.close();
    },
  };
  return stack;
};
