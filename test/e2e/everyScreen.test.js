import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DARK_COLORS, LIGHT_COLORS } from '@gablewise/core/brand';
import axe from 'axe-core';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { tour } from '../screens/tour.js';
import { eventually } from '../support/eventually.js';
import { openPhone, server } from './setUp.js';

const LIGHT_GROUNDS = ['page', 'card', 'tint'].map(name => LIGHT_COLORS[name]);

const findSeriousViolations = async () => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
};

const findSmallTargets = () =>
  [
    ...document.querySelectorAll(
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=slider]',
    ),
  ]
    .filter(
      control =>
        control.checkVisibility() &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map(control => `small target: ${control.ariaLabel ?? control.innerText}`);

// Wider than a badge or a knob, which are white in both themes.
const countWideGrounds = colors => {
  const asComputed = color =>
    Object.assign(new Option().style, { color }).color;
  const wanted = colors.map(asComputed);
  return [...document.querySelectorAll('body *')].filter(
    element =>
      element.checkVisibility() &&
      element.offsetWidth > 120 &&
      wanted.includes(getComputedStyle(element).backgroundColor),
  ).length;
};

const inspectTour = async (phone, inspectMore) => {
  await phone.page.evaluate(axe.source);
  await tour(phone, server, async screen => {
    // Text that is still fading in has too little contrast.
    for (const find of [findSeriousViolations, findSmallTargets]) {
      await eventually(async () =>
        assert.deepEqual(
          { [screen]: await phone.page.evaluate(find) },
          { [screen]: [] },
        ),
      );
    }
    await inspectMore?.(screen);
  });
};

test('every screen is accessible at 320 px, with 44-point targets', async t => {
  await inspectTour(
    await openPhone(t, { viewport: { width: 320, height: 640 } }),
  );
});

test('dark mode: with the theme set to dark, every screen is dark and accessible', async t => {
  const phone = await openPhone(t, { colorScheme: 'light' });
  for (const { name } of TEST_LOGINS) {
    await phone.chooseAccount(name);
    await phone.tap('Settings');
    await phone.tap('Dark', 'radio');
    await phone.tap('Sign out');
  }
  await inspectTour(phone, async screen => {
    assert.equal(
      await phone.page.evaluate(countWideGrounds, LIGHT_GROUNDS),
      0,
      screen,
    );
    assert.ok(
      await phone.page.evaluate(countWideGrounds, [DARK_COLORS.page]),
      screen,
    );
  });
});
