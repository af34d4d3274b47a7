import { createServer } from 'vite';
import { listenOptions, viteConfig } from './viteConfig.js';

export const startPreview = async options => {
  const vite = await createServer({
    ...viteConfig(),
    server: listenOptions(options),
  });
  await vite.listen();
  return { url: vite.resolvedUrls.local[0], close: () => vite.close() };
};
