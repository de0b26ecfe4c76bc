/** Stored in the text, so it is the same in every language. */
export const FIRST_NAME_VARIABLE = '{firstName}';

export const MAX_TITLE_LENGTH = 60;
export const MAX_TEXT_LENGTH = 4096;
