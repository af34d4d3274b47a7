import { startPreview } from './preview/startPreview.js';
import { runDevServer, runUntilStopped } from './server/runDevServer.js';

await runUntilStopped(async () => {
  // Links go through the preview's own origin, so that the browser may read them.
  const server = await runDevServer({ publicUrl: () => `${preview.url}api` });
  const preview = await startPreview({ serverUrl: server.url, port: 5173 });
  console.log(
    `\n  Gablewise is running: ${preview.url}\n  API: ${server.url}\n  Ctrl-C stops both.\n`,
  );
  return [preview, server];
});
