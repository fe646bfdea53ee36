export const createTimerService = ({ timer }) => ({
  /** Returns a function that stops the interval. */
  startInterval: (callback, intervalMs) => {
    const intervalId = timer.setInterval(callback, intervalMs);
    return () => timer.clearInterval(intervalId);
  },
});
