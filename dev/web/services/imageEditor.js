const decode = async uri => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
};

/** A file or drawing as the picker and the camera hand it over. */
export const toPicture = blob =>
  new Promise((resolve, reject) => {
    const image = Object.assign(new Image(), {
      onload: () =>
        resolve({
          uri: image.src,
          width: image.naturalWidth,
          height: image.naturalHeight,
        }),
      onerror: reject,
      src: URL.createObjectURL(blob),
    });
  });

export const imageEditor = {
  render: async (uri, { crop, size, quality }) => {
    const canvas = new OffscreenCanvas(size.width, size.height);
    const pen = Object.assign(canvas.getContext('2d'), {
      fillStyle: 'white',
      imageSmoothingQuality: 'high',
    });
    pen.fillRect(0, 0, size.width, size.height);
    pen.drawImage(
      await decode(uri),
      crop.x,
      crop.y,
      crop.width,
      crop.height,
      0,
      0,
      size.width,
      size.height,
    );
    return {
      uri: URL.createObjectURL(
        await canvas.convertToBlob({ type: 'image/jpeg', quality }),
      ),
      ...size,
    };
  },
};
