export const FOLLOWING_TABLES = ``;
