import { sampleReply } from '../../dev/server/sampleReply.js';
import { ADDRESS, jpegs } from '../support/samples.js';
import { TABS } from './tour.js';

const LONG =
  'Thoroughly weather-beaten Fachwerkhausfassadenverkleidungselemente along the whole north side. '.repeat(
    9,
  );
const RUPIAH = 16_000;

const inflate = reply =>
  JSON.parse(JSON.stringify(reply), (key, value) => {
    if (/Value$|Low$|High$|Cost$|Rent$|Price$/.test(key)) return value * RUPIAH;
    return /^(text|notes|item|basis|summary|marketSummary|name|address|\d)$/.test(
      key,
    ) && typeof value === 'string'
      ? LONG
      : value;
  });

const CASES = {
  model: {
    address: { ...ADDRESS, sqft: null, askingPrice: 700000 },
    change: reply => reply,
  },
  missing: {
    address: {
      street: '4 Bare Street',
      city: 'Millbrook',
      postalCode: '00372',
      country: 'US',
    },
    change: ({ showsProperty, value }) => ({ showsProperty, value }),
  },
  long: {
    address: {
      ...ADDRESS,
      street: LONG.slice(0, 110).trim(),
      city: LONG.slice(0, 70),
      country: 'ID',
      askingPrice: 3e9,
    },
    change: reply =>
      inflate({ ...reply, valuePoints: reply.valuePoints.slice(-1) }),
  },
};

/** Every tab from the model alone, with nothing to show, and with very long text. */
export const tourHardCases = async (phone, server, visit) => {
  const caller = await server.signIn();
  const { analyze } = server.fixedModel;
  for (const { address, change } of Object.values(CASES)) {
    server.fixedModel.analyze = subject => change(sampleReply(subject));
    await caller.generate(address, await jpegs(5));
  }
  server.fixedModel.analyze = analyze;

  await phone.signIn(caller.user.email);
  await phone.sees(CASES.long.address.street);
  await visit('long reports');
  for (const [name, { address }] of Object.entries(CASES)) {
    await phone.openReport(address.street);
    for (const tab of TABS) {
      await phone.openTab(tab);
      await visit(`${name} ${tab}`);
    }
    await phone.tap('Back');
  }
};
