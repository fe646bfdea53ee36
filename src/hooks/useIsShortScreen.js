import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 750;

/** True if the safe area, relative to the font scale, needs a dense layout. */
export const useIsShortScreen = () => {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < MIN_REGULAR_HEIGHT;
};
