export const processing = {};
