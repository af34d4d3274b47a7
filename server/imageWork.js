import pLimit from 'p-limit';
import sharp from 'sharp';

// No image operation repeats, so libvips' cache would only hold memory.
sharp.cache(false);

// sharp shares Node's four threads with file access, which a long queue would stall.
export const inImageQueue = pLimit(6);
