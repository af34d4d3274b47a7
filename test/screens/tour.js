import { createGate } from '../support/eventually.js';
import { LENDER, smtpRefusal } from '../support/samples.js';

export const TABS = [
  'Key Metrics',
  'Investment',
  'Value Chart',
  'Hazards',
  'Schools',
  'Local Market',
  'Renovation',
  'Photos',
];

const makeReport = async (phone, server, visit) => {
  const { page, tap, sees, fill } = phone;
  await tap('New report');
  await tap('Next');
  await sees('Enter the street address.');
  await visit('address errors');
  await fill({
    'Street address': '35 Cedar Walk',
    City: 'Larkfield',
    'State or region': 'WA',
    'Postal code': '00419',
    Beds: 3,
    Baths: 2,
    'Floor area (sq ft)': '1,620',
    'Asking price (USD)': '$640,000',
  });
  await phone.text('More details').click();
  await visit('address');
  await tap('Country: United States');
  await visit('country list');
  await tap('Close');
  await tap('Next');

  await phone.flip('deny-camera', true);
  await tap('Camera');
  await sees('Camera access is off');
  await visit('photos denied');
  await phone.flip('deny-camera', false);
  await tap('Camera');
  for (let shot = 1; shot <= 8; shot += 1) await tap('Take photo');
  await phone.control('img', 'The latest photo').waitFor();
  await visit('camera');
  await tap('Done');
  await phone.control('button', 'Crop photo 8').waitFor();
  await visit('photos');
  await tap('Crop photo 2');
  await tap('Square', 'radio');
  await visit('crop');
  await tap('Save crop');

  const gate = createGate();
  let uploads = 0;
  await page.route('**/photos', route =>
    ++uploads > 5 ? gate.opened.then(() => route.continue()) : route.continue(),
  );
  server.fixedModel.reply = 'invalid-json';
  await tap('Generate');
  await sees('5 of 8');
  await visit('generating');
  gate.open();
  await sees('Report failed');
  await visit('generating failed');
  server.fixedModel.reply = 'slow';
  await tap('Retry');
  await sees('Reading the photos');
  await visit('analyzing');
  await tap('Back');
  await visit('reports analyzing');
  await phone.text('35 Cedar Walk').click();
  await tap('Delete draft');
  await tap('Delete');
  server.fixedModel.reply = 'valid';
};

const readReport = async (phone, visit) => {
  await phone.openReport('418 Alder Lane');
  for (const tab of TABS) {
    await phone.openTab(tab);
    await visit(`report ${tab}`);
  }
  await phone.tap(/^Open photo 2/);
  await visit('photo viewer');
  await phone.tap('Close');
  await phone.tap('More actions');
  await visit('report menu');
  await phone.tap('Close');
  for (const action of ['Rename', 'Delete']) {
    await phone.chooseAction(action);
    await visit(action);
    await phone.tap('Cancel');
  }
};

const sendReport = async (phone, server, visit) => {
  const { tap, sees } = phone;
  const send = async outcome => {
    await tap(/^Ana Ruiz.*Send$/);
    await sees(outcome);
  };
  await phone.openTab('Key Metrics');
  await tap('Send to lender');
  await visit('send empty');
  await phone.saveLender();
  server.mailbox.inspect = null;
  await send(`Sent to ${LENDER.name}`);
  await tap('Send to lender');
  server.mailbox.inspect = () =>
    Promise.reject(smtpRefusal(552, 'Mailbox full'));
  await send(`The send to ${LENDER.name} failed.`);
  await visit('send failed');
  await tap('Send to lender');
  await visit('send');
  await tap('Preview PDF');
  await phone.page.getByLabel('Page 1').waitFor();
  await phone.seesNo(`Sending to ${LENDER.name} failed`);
  await visit('pdf preview');
  await tap('Back');
  await tap('Close');
  await tap('Back');
};

const changeSettings = async ({ tap, text }, visit) => {
  await tap('Lenders');
  await visit('lenders');
  await tap(/^Ana Ruiz.*Edit$/);
  await visit('lender edit');
  await tap('Back');
  await tap('Back');
  await tap('Settings');
  await visit('settings');
  for (const [name, wayBack] of [
    ['Currency', 'Close'],
    ['Privacy', 'Back'],
    ['About', 'Back'],
    ['Delete account', 'Cancel'],
  ]) {
    await text(name).click();
    await visit(name);
    await tap(wayBack);
  }
  await tap('Sign out');
};

/** Walks through every screen of the app, calling `visit(name)` on each. */
export const tour = async (phone, server, visit) => {
  await phone.sees('Continue with Google');
  await visit('sign in');
  await phone.chooseAccount('Maya Okafor');
  await phone.sees('418 Alder Lane');
  await visit('reports');
  await makeReport(phone, server, visit);
  await readReport(phone, visit);
  await sendReport(phone, server, visit);
  await changeSettings(phone, visit);

  await phone.chooseAccount('Noah Lindqvist');
  await phone.sees('No reports yet');
  await visit('reports empty');
  await phone.flip('offline', true);
  await visit('reports offline');
  await phone.tap('Lenders');
  await visit('lenders empty');
};
