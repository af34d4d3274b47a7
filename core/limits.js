export const MIN_PHOTOS = 5;
export const RECOMMENDED_PHOTOS = 25;
export const MAX_PHOTOS = 40;
export const PHOTO_LONG_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const PARALLEL_UPLOADS = 4;
export const UPLOAD_RETRIES = 3;

export const MAX_TITLE_LENGTH = 160;
export const LINK_DAYS = 14;

/** Older price records supply no value, growth, rent or comparables. */
export const CURRENT_RECORD_MONTHS = 24;
