/** Longest side of a picked photo, in pixels. */
export const PHOTO_MAX_SIZE = 1024;
export const PHOTO_QUALITY = 0.8;
