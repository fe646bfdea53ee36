export const SYSTEM_CLOCK = { getNow: () => new Date() };
