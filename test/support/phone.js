import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DOUBLE_TAP_MS } from '../../src/utils/secondTap.js';
import { ADDRESS, LENDER } from './samples.js';
import { TEST_NOW } from './server.js';

// The browser's own note of a request that a test made fail.
const NETWORK_NOTE = /^Failed to load resource/;

/** The app in a phone-sized page of its own, with the moves that a user makes. */
export const openPhone = async ({ browser, preview, server }, options) => {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    ...options,
  });
  const page = await context.newPage();
  const consoleLines = [];
  page.on('pageerror', error => consoleLines.push(error.stack));
  page.on('console', message => {
    if (
      ['warning', 'error', 'log'].includes(message.type()) &&
      !NETWORK_NOTE.test(message.text())
    )
      consoleLines.push(message.text());
  });
  await page.goto(
    `${preview.url}app.html?clockOffset=${TEST_NOW - Date.now()}`,
    { timeout: 120_000 },
  );

  const control = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const text = words =>
    page.getByText(words, { exact: true }).filter({ visible: true });
  // As a person would, and so that two taps are never taken for a double tap.
  let rested = null;
  const press = async target => {
    await rested;
    await target.click();
    rested = sleep(DOUBLE_TAP_MS);
  };
  const tap = (name, role = 'button') => press(control(role, name));
  const sees = async (...all) => {
    for (const words of all) await text(words).first().waitFor();
  };
  const fill = async fields => {
    for (const [label, value] of Object.entries(fields))
      await control('textbox', label).fill(String(value));
  };

  const phone = {
    page,
    consoleLines,
    control,
    text,
    tap,
    sees,
    fill,
    close: () => context.close(),
    seesNo: words => text(words).first().waitFor({ state: 'detached' }),
    openTab: name => tap(name, 'tab'),
    restart: () => page.reload(),

    flip: (name, isOn) =>
      page.evaluate(
        ([key, value]) => {
          localStorage.setItem(key, value);
          window.dispatchEvent(new Event('storage'));
        },
        [`switch:${name}`, isOn],
      ),

    /** Scrolls a control clear of anything pinned, and gives its box. */
    centerOn: async target => {
      await rested;
      await target.hover();
      await target.evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      );
      return target.boundingBox();
    },

    drag: async (from, to) => {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 12 });
      await page.mouse.up();
    },

    chooseAccount: async name => {
      await tap('Continue with Google');
      await tap(name);
    },

    /** Signs in through the chooser, as an account that no other test uses. */
    signIn: async (email = `${randomUUID()}@example.com`) => {
      const idToken = await server.issuer.issue(email, { name: 'Kim Lee' });
      await page.route(
        '**/dev/id-token',
        route => route.fulfill({ json: { idToken } }),
        { times: 1 },
      );
      await phone.chooseAccount('Noah Lindqvist');
      await sees('Your reports');
      return email;
    },

    startReport: async ({ street, city, postalCode } = ADDRESS, more) => {
      await tap('New report');
      await fill({
        'Street address': street,
        City: city,
        'Postal code': postalCode,
        ...more,
      });
      await tap('Next');
      await sees('Add photos');
    },

    addFiles: async buffers => {
      await tap('Gallery');
      const chooser = page.waitForEvent('filechooser');
      await tap('Your own files');
      await (
        await chooser
      ).setFiles(
        buffers.map((buffer, index) => ({
          name: `${index}.jpg`,
          mimeType: 'image/jpeg',
          buffer,
        })),
      );
      await page.locator('[aria-label="Gallery"][aria-busy="false"]').waitFor();
    },

    openReport: async (title = ADDRESS.street) => {
      await text(title).first().click();
      await sees('How we got here');
    },

    chooseAction: async name => {
      await tap('More actions');
      await press(text(name));
    },

    saveLender: async ({ name, company, email } = LENDER) => {
      await tap('Add lender');
      await fill({ Name: name, 'Company (optional)': company, Email: email });
      await tap('Save');
    },
  };
  return phone;
};
