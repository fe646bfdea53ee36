import { useNavigation } from '@react-navigation/native';
import { canStartSession } from '../atc/progress/access';
import { ROUTES, getSessionRoute } from '../constants/routes';
import { useAccess } from '../context/AccessContext';

/** Navigation to modes and sessions; without access it opens the paywall. */
export const useModeNavigation = () => {
  const navigation = useNavigation();
  const { hasAccess } = useAccess();

  const isModeLocked = mode =>
    !canStartSession({ hasAccess, mode, learnMode: true });

  // `pop` returns to the paywall when a preview was opened from it.
  const openPaywall = () =>
    navigation.navigate(ROUTES.Paywall, undefined, { pop: true });

  const openMode = mode =>
    isModeLocked(mode)
      ? openPaywall()
      : navigation.navigate(ROUTES.Intro, { mode });

  /** `params` is { mode, learnMode, options, items? }. */
  const openSession = (params, { replace = false } = {}) => {
    const { mode, learnMode } = params;
    if (!canStartSession({ hasAccess, mode, learnMode })) {
      openPaywall();
    } else if (replace) {
      navigation.replace(getSessionRoute(mode), params);
    } else {
      navigation.navigate(getSessionRoute(mode), params);
    }
  };

  return { isModeLocked, openPaywall, openMode, openSession };
};
