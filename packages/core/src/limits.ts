export const MIN_MONTHLY_LIMIT_MINOR = 1_00;
export const MAX_MONTHLY_LIMIT_MINOR = 100_000_00;
/** Every company currency (EUR, GBP, USD) has two decimals. */
export const MINOR_UNITS_PER_WHOLE_UNIT = 100;

export const MAX_NAME_ON_CARD_LENGTH = 24;
export const MAX_CARD_LABEL_LENGTH = 40;
export const MAX_ADDRESS_LINE_LENGTH = 100;
export const MAX_POSTAL_CODE_LENGTH = 20;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_NUMBER_LENGTH = 40;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_REQUEST_NOTE_LENGTH = 200;

export const MAX_RECEIPT_COUNT = 5;
export const MAX_RECEIPT_SIZE_BYTES = 10 * 1024 * 1024;
export const MAX_RECEIPT_PIXEL_COUNT = 64_000_000;
export const MAX_RECEIPT_PAGE_COUNT = 100;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;
export const PIN_LENGTH = 4;

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
