import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../common/useTextScale';

const MIN_DENSE_HEIGHT = 580;

/** True if large text on a small phone makes even the dense layout overflow. */
export const useIsVeryShortScreen = () => {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / useTextScale() < MIN_DENSE_HEIGHT;
};
