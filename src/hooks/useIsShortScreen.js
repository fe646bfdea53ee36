import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from './useTextScale';

const MIN_REGULAR_HEIGHT = 750;
const MIN_DENSE_HEIGHT = 580;

/** Returns the height of the safe area, relative to the text scale. */
const useScaledHeight = () => {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / useTextScale();
};

/** True if the screen needs a dense layout. */
export const useIsShortScreen = () => useScaledHeight() < MIN_REGULAR_HEIGHT;

/** True if large text on a small phone makes even the dense layout overflow. */
export const useIsVeryShortScreen = () => useScaledHeight() < MIN_DENSE_HEIGHT;
