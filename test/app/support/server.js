import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';

const realFetch = global.fetch;

/**
 * The real server, for the tests of one file. `intercept` stands between the
 * app and the routes that match; `requests` lists what the app has asked.
 */
export const connectServer = () => {
  let child;
  let faults;
  const server = {
    intercept: (route, handle) => faults.unshift({ route, handle }),
    mend: () => (faults = []),
    countOf: route =>
      server.requests.filter(({ name }) => route.test(name)).length,
    filesOf: id =>
      readdirSync(server.storageDir, { recursive: true }).filter(
        name => name.includes(id) && name.endsWith('.jpg'),
      ),
    dev: async (method, route, body) => {
      const options = {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      };
      return (await realFetch(`${server.url}/dev/${route}`, options)).json();
    },
    mailTo: async ({ email }) =>
      (await server.dev('GET', 'mail')).filter(({ to }) => to === email),
  };

  global.fetch = (request, options) => {
    const name = `${request.method} ${new URL(request.url).pathname}`;
    // Holding the request keeps its abort signal from being collected.
    server.requests.push({ name, request });
    const forward = () => realFetch(request, options);
    const fault = faults.find(({ route }) => route.test(name));
    return fault ? fault.handle(forward, request) : forward();
  };

  beforeAll(async () => {
    child = fork(require.resolve('../../support/serveForJest.js'));
    Object.assign(server, (await once(child, 'message'))[0], {
      fetch: realFetch,
    });
  });
  beforeEach(() => {
    server.mend();
    server.requests = [];
    return server.dev('PUT', 'model', { reply: 'valid' });
  });
  afterAll(() => {
    child.disconnect();
    return once(child, 'exit');
  });
  return server;
};

export const unreachable = () => Promise.reject(new TypeError('fetch failed'));

export const replyLost = forward => forward().then(unreachable);

export const neverSettles = (forward, { signal }) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
