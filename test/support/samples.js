import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const ADDRESS = {
  street: '72 Quarry Road',
  city: 'Millbrook',
  region: 'OR',
  postalCode: '00372',
  country: 'US',
  beds: 3,
  baths: 2,
  sqft: 1600,
  askingPrice: 437123,
};

export const LENDER = {
  name: 'Ana Ruiz',
  company: 'Harbor Credit',
  email: 'ana@harbor.example',
};

export const plainImage = (width = 640, height = 480, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpegs = (count, width, height) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      plainImage(width, height, `hsl(${index * 47}, 50%, 50%)`)
        .jpeg()
        .toBuffer(),
    ),
  );

export const newShare = changes => ({
  shareId: randomUUID(),
  lenderId: randomUUID(),
  lender: LENDER,
  ...changes,
});

export const keysOf = report => report.photos.map(photo => photo.remoteKey);

export const smtpRefusal = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });
