export const createAppStateService = ({ appState }) => ({
  /** Calls listener(isActive) on each change. Returns an unsubscribe function. */
  subscribe: listener => {
    const subscription = appState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
});
