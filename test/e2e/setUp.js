import assert from 'node:assert/strict';
import { after } from 'node:test';
import { ADDRESS, jpegs } from '../support/samples.js';
import { startStack } from '../support/stack.js';

export const stack = await startStack();
export const { server } = stack;
export const photos = await jpegs(6);
after(stack.close);

/** A phone for one test, which fails if anything reaches the browser's console. */
export const openPhone = async (t, options) => {
  server.fixedModel.reply = 'valid';
  Object.assign(server.mailbox, { messages: [], inspect: null });
  const phone = await stack.openPhone(options);
  t.after(async () => {
    await phone.close();
    assert.deepEqual(phone.consoleLines, []);
  });
  return phone;
};

/** A phone signed in to a new account that has a report for each address. */
export const phoneWithReports = async (t, addresses = [ADDRESS], options) => {
  const phone = await openPhone(t, options);
  const caller = await server.signIn();
  const reports = [];
  for (const address of addresses)
    reports.push(await caller.generate(address, photos));
  await phone.signIn(caller.user.email);
  return { ...phone, caller, reports };
};
