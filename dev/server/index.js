import { runDevServer, runUntilStopped } from './runDevServer.js';

await runUntilStopped(async () => {
  const server = await runDevServer();
  console.log(`Gablewise dev server: ${server.url}`);
  return [server];
});
