import { act, render, screen } from '@testing-library/react-native';
import { native, nativeError } from './phone';
import { createDeviceServices } from '../../../src/services/device';

const create = () =>
  createDeviceServices({ serverUrl: 'http://localhost:4000' });

test('the services are made without touching Google', () => {
  const services = create();
  expect(Object.keys(services).join(' ')).toBe(
    'serverUrl region now setColorScheme storage keychain googleSignIn permissions connection gallery CameraView imageEditor files PdfView shareSheet',
  );
  expect(services.now()).toBeInstanceOf(Date);
  expect(native.RNGoogleSignin.configure).not.toHaveBeenCalled();
});

test.each([
  ['GB', 'GB'],
  ['UN', 'US'],
  ['001', 'US'],
])('a phone set to region %s gives %s', (reply, region) => {
  native.RNLocalize.getCountry.mockReturnValue(reply);
  expect(create().region).toBe(region);
});

describe('shareSheet', () => {
  const { open } = native.RNShare;
  const link = {
    title: '418 Alder Lane',
    message: 'My report',
    url: 'https://gablewise.test/r',
  };

  test.each([
    ['shared', { success: true, message: 'com.apple.UIKit.activity.Mail' }],
    ['dismissed', { success: false, message: '' }],
  ])('resolves when %s', async (outcome, reply) => {
    open.mockResolvedValue(reply);
    await expect(create().shareSheet.shareLink(link)).resolves.toBeUndefined();
    expect(open.mock.lastCall[0]).toMatchObject({
      subject: link.title,
      message: link.message,
      urls: [link.url],
    });
  });

  test('throws a failure in plain words', async () => {
    open.mockRejectedValue(nativeError('EUNSPECIFIED', 'not_available'));
    await expect(create().shareSheet.shareLink(link)).rejects.toThrow(
      'could not be shared',
    );
  });
});

test('PdfView opens the local file, and words a damaged one plainly', async () => {
  const { PdfView } = create();
  const onError = jest.fn();
  render(<PdfView uri="file:///My%20App/report.pdf" onError={onError} />);
  const view = screen.root.findByProps({ path: '/My App/report.pdf' });
  expect(view.props.trustAllCerts).toBe(false);

  await act(async () =>
    view.props.onChange({ nativeEvent: { message: 'error|Load pdf failed.' } }),
  );
  expect(onError).toHaveBeenCalledWith(
    'The PDF could not be shown. Try again.',
  );
});
