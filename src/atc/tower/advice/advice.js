/** Among the advice for all aircraft, the lowest priority value is shown. */
export const PRIORITIES = {
  safety: 0,
  readback: 1,
  sequence: 2,
  landing: 3,
  runway: 4,
  clearance: 5,
  handoff: 6,
  reply: 7,
};

/** `slotsByPhrase` holds the instructions, in the order that they are said. */
export const createAdvice = (priority, reason, slotsByPhrase) => ({
  priority,
  reason,
  instructions: Object.entries(slotsByPhrase).map(([phrase, slots]) => ({
    phrase,
    slots,
  })),
});
