const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = {
  active: false,
  productId: null,
  expiresAt: null,
};

/** Returns the last epoch millisecond with access; Infinity for lifetime. */
export const getAccessDeadline = ({ expiresAt }) =>
  expiresAt === null ? Infinity : Date.parse(expiresAt) + GRACE_PERIOD_MS;

export const hasAccessAt = (entitlement, now) =>
  entitlement.active && now.getTime() <= getAccessDeadline(entitlement);

export const canStartSession = ({ hasAccess, mode, learnMode }) =>
  hasAccess || (mode === 'alphabet' && learnMode);
