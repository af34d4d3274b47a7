import { native, nativeError, runOn } from './phone';
import { gallery } from '../../../src/services/device/gallery';
import { imageEditor } from '../../../src/services/device/imageEditor';

const { launchImageLibrary } = native.ImagePicker;
const { cropImage } = native.RNCImageEditor;

const photo = name => ({
  uri: `file:///tmp/${name}`,
  width: 3024,
  height: 4032,
});
const asset = (name, changes) => ({
  ...photo(name),
  fileName: name,
  fileSize: 2_400_000,
  type: 'image/jpg',
  ...changes,
});
const pickerReplies = reply =>
  launchImageLibrary.mockImplementation((options, callback) => callback(reply));

describe('gallery', () => {
  test('cancelling gives no photos', async () => {
    pickerReplies({ didCancel: true });
    expect(await gallery.pick(5)).toEqual({ photos: [], unreadable: 0 });
  });

  test('empty and damaged files are counted, and the rest kept in order', async () => {
    pickerReplies({
      assets: [
        asset('porch.jpg'),
        asset('in-icloud.jpg', { fileSize: undefined, width: 0, height: 0 }),
        asset('empty.jpg', { fileSize: 0, width: -1, height: -1 }),
        asset('damaged.jpg', { width: -1, height: -1 }),
        asset('kitchen.heic', { type: 'image/heic' }),
      ],
    });
    expect(await gallery.pick(5)).toEqual({
      photos: [photo('porch.jpg'), photo('kitchen.heic')],
      unreadable: 3,
    });
  });

  test('the limit holds when the picker ignores it', async () => {
    pickerReplies({ assets: ['a', 'b', 'c'].map(name => asset(name)) });
    expect((await gallery.pick(2)).photos).toEqual([photo('a'), photo('b')]);
    expect(launchImageLibrary.mock.calls[0][0].selectionLimit).toBe(2);
  });

  test('with no room left the picker stays shut', async () => {
    expect(await gallery.pick(0)).toEqual({ photos: [], unreadable: 0 });
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test.each([
    ['android', 4095],
    ['ios', 0],
  ])(
    'on %s the picker converts HEIC, with an edge limit of %i',
    async (os, edge) => {
      runOn(os);
      pickerReplies({ didCancel: true });
      await gallery.pick(5);
      expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
        assetRepresentationMode: 'compatible',
        includeExtra: false,
        maxWidth: edge,
        maxHeight: edge,
      });
    },
  );

  test('a failure, which the picker resolves, is thrown', async () => {
    pickerReplies({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });
    await expect(gallery.pick(5)).rejects.toThrow('could not be opened');
  });
});

describe('imageEditor', () => {
  const edit = {
    crop: { x: 12, y: 16, width: 3000, height: 4000 },
    size: { width: 1536, height: 2048 },
    quality: 0.8,
  };
  const rendered = { uri: 'file:///cache/out.jpg', ...edit.size };

  beforeEach(() => native.ImageLoader.getSize.mockResolvedValue([1536, 2048]));

  test.each(['heic', 'png'])('asks for a JPEG of a %s', async extension => {
    cropImage.mockResolvedValue({ ...rendered, type: 'image/jpeg', size: 9 });
    const uri = `file:///tmp/photo.${extension}`;
    expect(await imageEditor.render(uri, edit)).toEqual(rendered);
    expect(cropImage).toHaveBeenCalledWith(uri, {
      offset: { x: 12, y: 16 },
      size: { width: 3000, height: 4000 },
      displaySize: edit.size,
      format: 'jpeg',
      quality: 0.8,
    });
  });

  test('gives the upright size when Android reports it before EXIF rotation', async () => {
    cropImage.mockResolvedValue({ ...rendered, width: 2048, height: 1536 });
    expect(await imageEditor.render('file:///tmp/a.jpg', edit)).toEqual(
      rendered,
    );
  });

  test('opens one photo at a time, and goes on after a bad one', async () => {
    let fail;
    cropImage
      .mockReturnValueOnce(new Promise((resolve, reject) => (fail = reject)))
      .mockResolvedValue(rendered);
    const bad = imageEditor.render('file:///tmp/bad.jpg', edit);
    const good = imageEditor.render('file:///tmp/good.jpg', edit);
    await new Promise(setImmediate);
    expect(cropImage).toHaveBeenCalledTimes(1);

    fail(nativeError('EUNSPECIFIED', 'Image format not supported'));
    await expect(bad).rejects.toThrow('That photo could not be read');
    expect(await good).toEqual(rendered);
  });
});
