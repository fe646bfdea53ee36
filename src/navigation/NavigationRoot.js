import { withErrorBoundary } from 'react-error-boundary';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { useDialog } from '../context/DialogContext';
import CrashScreen from '../screens/Crash/CrashScreen';
import { Palette } from '../theme/Palette';
import { RootStack } from './RootStack';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: Palette.accent.base,
    background: Palette.surface.page,
    card: Palette.surface.card,
    text: Palette.text.primary,
    border: Palette.line.border,
  },
};

const ActiveDialog = () => {
  const { dialog } = useDialog();
  return dialog && <ConfirmDialog {...dialog} />;
};

const Navigation = () => (
  <NavigationContainer theme={NAVIGATION_THEME}>
    <RootStack />
    <ActiveDialog />
  </NavigationContainer>
);

// Resetting the boundary remounts the container, which then starts at Home.
export const NavigationRoot = withErrorBoundary(Navigation, {
  FallbackComponent: CrashScreen,
});
