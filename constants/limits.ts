export const MAX_PRICE_PER_M3 = 1_000_000;
export const MAX_STUMPS_PER_INVENTORY = 10_000;
export const MAX_STUMP_NUMBER = 999_999;
export const MAX_PHOTOS_PER_STUMP = 10;
export const MAX_PHOTOS_PER_REPORT = 600;

export const LOCATION_TIMEOUT_MS = 20_000;
/** A less accurate fix gives a warning. */
export const MAX_GOOD_ACCURACY_M = 30;

// Text lengths count Unicode code points, as SQLite's length() does.
export const MAX_NAME_LENGTH = 80;
/** Applies to labels and photo captions. */
export const MAX_LABEL_LENGTH = 200;
export const MAX_NOTES_LENGTH = 1_000;

export const MAX_INPUT_DECIMAL_PLACES = 2;
export const MAX_VOLUME_DECIMAL_PLACES = 4;
export const AMOUNT_DECIMAL_PLACES = 2;

/** Lower bound of the minimum diameter setting. The legal table starts here. */
export const LOWEST_DIAMETER_LIMIT_CM = 2.1;
/** Upper bound of the maximum diameter setting. */
export const HIGHEST_DIAMETER_LIMIT_CM = 1_000;
