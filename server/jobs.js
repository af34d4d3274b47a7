import { EventEmitter, once, setMaxListeners } from 'node:events';
import { singleFlight } from '@gablewise/core/singleFlight';
import PgBoss from 'pg-boss';
import { inTransaction } from './database.js';

const POLL_MS = 1000;
const HEARTBEAT_MS = 2000;

/** A worker that has been silent this long is taken for dead. */
export const SILENCE = '12 seconds';

const through = db => ({ executeSql: (sql, values) => db.query(sql, values) });

/** Durable jobs and periodic chores, shared by every process on the database. */
export const startJobs = async (db, log) => {
  const boss = new PgBoss({
    db: through(db),
    schedule: false,
    maintenanceIntervalSeconds: 10,
  });
  const report = err => log.error({ err }, 'background work failed');
  boss.on('error', report);
  // Processes that start together would deadlock while creating its tables.
  const alone = work =>
    inTransaction(db, async client => {
      await client.query(
        "SELECT pg_advisory_xact_lock(hashtext('job queues'))",
      );
      await work();
    });
  await alone(() => boss.start());

  const stopping = new AbortController();
  const finished = new EventEmitter();
  setMaxListeners(0, finished, stopping.signal);
  const queues = new Map();
  const timers = [];
  const running = new Set();

  const track = promise => {
    const tracked = promise
      .catch(report)
      .finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  };

  const repeat = (everyMs, chore) => {
    const run = singleFlight(
      async () => stopping.signal.aborted || track(chore()),
    );
    timers.push(setInterval(run, everyMs));
    return run;
  };

  // boss.work() would leave a rejection unhandled whenever the database drops.
  const work = async ({ name, concurrency }, handle) => {
    await alone(() => boss.createQueue(name));
    let free = concurrency;
    const run = async ({ id, data }) => {
      try {
        await handle(data);
        await boss.deleteJob(name, id);
      } catch (error) {
        report(error);
        await boss.fail(name, id);
      } finally {
        free += 1;
        finished.emit(data.reportId);
        fill();
      }
    };
    const fill = repeat(POLL_MS, async () => {
      const jobs = free > 0 ? await boss.fetch(name, { batchSize: free }) : [];
      free -= jobs.length;
      jobs.forEach(job => track(run(job)));
    });
    queues.set(name, fill);
  };

  return {
    work,
    repeat,
    stopping: stopping.signal,

    /** Joins the caller's transaction; call wake once that has committed. */
    enqueue: (client, { name, options }, data, moreOptions) =>
      boss.send(name, data, {
        ...options,
        ...moreOptions,
        db: through(client),
      }),

    wake: ({ name }) => {
      queues.get(name)();
    },

    forgetUser: async (client, userId) => {
      for (const table of ['pgboss.job', 'pgboss.archive']) {
        await client.query(`DELETE FROM ${table} WHERE data->>'userId' = $1`, [
          userId,
        ]);
      }
    },

    /** pg-boss has no heartbeat, so long work proves that it is alive itself. */
    withHeartbeat: async (beat, longWork) => {
      const timer = setInterval(() => track(beat()), HEARTBEAT_MS);
      return longWork().finally(() => clearInterval(timer));
    },

    /** Reads until the answer is settled, by any process, or time is up. */
    awaitOutcome: async ({ reportId, withinMs, read, isSettled }) => {
      const deadline = performance.now() + withinMs;
      for (;;) {
        const leftMs = Math.max(0, Math.ceil(deadline - performance.now()));
        const signal = AbortSignal.timeout(Math.min(POLL_MS, leftMs));
        const woken = once(finished, reportId, { signal }).catch(() => {});
        const outcome = await read();
        if (isSettled(outcome) || leftMs === 0 || stopping.signal.aborted)
          return outcome;
        await woken;
      }
    },

    stop: async () => {
      stopping.abort();
      timers.forEach(clearInterval);
      while (running.size > 0) await Promise.all(running);
      await boss.stop({ graceful: false });
    },
  };
};
