export const MIN_EXCERPT_COUNT = 2;
export const MAX_EXCERPT_COUNT = 10;
export const MAX_EXCERPT_LENGTH = 4000;
export const MAX_INSTRUCTIONS_LENGTH = 2000;
