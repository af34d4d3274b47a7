import { loadTown } from '../../dev/town/loadTown.js';
import { startTestServer, TEST_NOW } from './server.js';

// Jest cannot load the server's ES modules, so app tests fork this instead.
const server = await startTestServer();
await loadTown(server.db, TEST_NOW);
process.send({ url: server.url, storageDir: server.storageDir, now: TEST_NOW });
process.on('disconnect', server.close);
