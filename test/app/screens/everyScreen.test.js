import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../../App';
import { createDevice } from '../support/device';
import { connectServer, unreachable } from '../support/server';

configure({ asyncUtilTimeout: 20_000 });
const server = connectServer();

const LAYOUT = {
  persist: () => {},
  nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } },
};

// Nothing is laid out here, so charts and pagers are told their size.
const sees = async text => {
  await screen.findAllByText(text);
  const measured = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  await act(async () => measured.forEach(view => view.props.onLayout(LAYOUT)));
};

const tap = async (label, nextText) => {
  const button = await waitFor(() => {
    const found = screen.getAllByLabelText(label).at(-1);
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => fireEvent.press(button));
  if (nextText) await sees(nextText);
};

const tapText = async (text, nextText) => {
  await act(async () => fireEvent.press(screen.getByText(text)));
  await sees(nextText);
};

const fill = async fields => {
  for (const [label, text] of Object.entries(fields)) {
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), text),
    );
  }
};

const TAB_TEXTS = {
  Investment: 'Monthly cash flow',
  'Value Chart': 'Typical 2026 value in 00418',
  Hazards: 'Highest risk here',
  Schools: 'Nearby schools',
  'Local Market': 'Comparable sales',
  Renovation: 'All suggested work',
  Photos: '6 photos',
};

test('every screen renders without a browser', async () => {
  const complaints = [
    jest.spyOn(console, 'error'),
    jest.spyOn(console, 'warn'),
  ];
  const { services } = createDevice(server);
  render(<App services={services} />);
  await tap('Continue with Google', 'No reports yet');

  await tap('New report', 'Street address');
  await fill({
    'Street address': '418 Alder Lane',
    City: 'Larkfield',
    'Postal code': '00418',
  });
  await tap('Next', '0 / 25 recommended');
  await tap('Gallery', '5 / 25 recommended');
  expect(services.imageEditor.render).toHaveBeenCalledWith(expect.any(String), {
    crop: { x: 0, y: 0, width: 4000, height: 3000 },
    size: { width: 2048, height: 1536 },
    quality: 0.8,
  });
  await tap('Camera', 'Done');
  await tap('Take photo', '6 / 25 recommended');
  await tap('Done', 'Add photos');
  await tap('Crop photo 6', '2048 × 1536');
  await tapText('Square', '1536 × 1536');
  await tap('Save crop', 'Add photos');

  await server.dev('PUT', 'model', { reply: 'bad-range' });
  await tap('Generate', 'Report failed');
  await server.dev('PUT', 'model', { reply: 'valid' });
  await tap('Retry', 'How we got here');
  for (const [tab, text] of Object.entries(TAB_TEXTS)) await tap(tab, text);
  await tap(/^Open photo 1/, '1 of 6');
  await tap('Close', '6 photos');

  await tap('Send to lender', 'Add lender');
  await tapText('Add lender', 'New lender');
  await fill({ Name: 'Ana Ruiz', Email: 'ana@harbor.example' });
  await tap('Save', 'Ana Ruiz');
  await tap('Preview PDF', /\.pdf$/);
  await tap('Share link');
  await waitFor(() =>
    expect(services.shareSheet.shareLink.mock.lastCall[0].url).toMatch(
      /\/links\//,
    ),
  );
  await tap('Back');
  await tapText('Ana Ruiz', 'Sent to Ana Ruiz');
  await tap('Back', '1 ready');

  await tap('Lenders', '1 saved lender');
  await tap('Back');
  await tap('Settings', 'Theme');
  await tapText('Dark', 'Theme');
  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
  await tapText('About', 'Data credits');
  await tap('Back');
  await tapText('Privacy', 'Who receives it');
  await tap('Back');
  await tap('Sign out', 'Continue with Google');
  complaints.forEach(complaint => expect(complaint).not.toHaveBeenCalled());
}, 180_000);

test('a failed sign-in shows a toast and stays on the screen', async () => {
  server.intercept(/auth\/google/, unreachable);
  render(<App services={createDevice(server).services} />);
  await tap('Continue with Google', 'Could not sign you in');
  expect(screen.getByLabelText('Continue with Google')).toBeEnabled();
});

test('a store that cannot be read or written says so on screen', async () => {
  const { services } = createDevice(server);
  const unreadable = jest
    .spyOn(services.storage, 'getMany')
    .mockRejectedValue(new Error('SQLITE_IOERR'));
  render(<App services={services} />);
  await sees('Your saved reports could not be opened');

  unreadable.mockRestore();
  const full = jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await tap('Try again');
  await tap('Continue with Google', 'Your latest changes are not saved');
  full.mockRestore();
  await waitFor(() =>
    expect(screen.queryByText('Your latest changes are not saved')).toBeNull(),
  );
});
