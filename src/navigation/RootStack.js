import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import { usePreferences } from '../context/PreferencesContext';
import AboutScreen from '../screens/About/AboutScreen';
import FontLicenseScreen from '../screens/About/FontLicenseScreen';
import DebriefScreen from '../screens/Debrief/DebriefScreen';
import DrillScreen from '../screens/Drill/DrillScreen';
import IntroScreen from '../screens/Intro/IntroScreen';
import OnboardingScreen from '../screens/Onboarding/OnboardingScreen';
import PaywallScreen from '../screens/Paywall/PaywallScreen';
import RadioCheckScreen from '../screens/RadioCheck/RadioCheckScreen';
import SummaryScreen from '../screens/Summary/SummaryScreen';
import TowerGuideScreen from '../screens/Tower/TowerGuideScreen';
import TowerScreen from '../screens/Tower/TowerScreen';
import { MainDrawer } from './MainDrawer';

const Stack = createNativeStackNavigator();

const STACK_OPTIONS = { headerShown: false, animation: 'slide_from_right' };
const FADE_OPTIONS = { animation: 'fade' };
// A thumb that slides off the talk button must not start a back swipe.
const SESSION_OPTIONS = { gestureEnabled: false };

export const RootStack = () => {
  const { preferences } = usePreferences();
  return (
    <Stack.Navigator
      initialRouteName={preferences.onboarded ? ROUTES.Main : ROUTES.Onboarding}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Group screenOptions={FADE_OPTIONS}>
        <Stack.Screen name={ROUTES.Onboarding} component={OnboardingScreen} />
        <Stack.Screen name={ROUTES.Main} component={MainDrawer} />
        <Stack.Screen name={ROUTES.Summary} component={SummaryScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={SESSION_OPTIONS}>
        <Stack.Screen name={ROUTES.Drill} component={DrillScreen} />
        <Stack.Screen name={ROUTES.Tower} component={TowerScreen} />
      </Stack.Group>
      <Stack.Screen name={ROUTES.Intro} component={IntroScreen} />
      <Stack.Screen name={ROUTES.TowerGuide} component={TowerGuideScreen} />
      <Stack.Screen name={ROUTES.Debrief} component={DebriefScreen} />
      <Stack.Screen name={ROUTES.Paywall} component={PaywallScreen} />
      <Stack.Screen name={ROUTES.RadioCheck} component={RadioCheckScreen} />
      <Stack.Screen name={ROUTES.About} component={AboutScreen} />
      <Stack.Screen name={ROUTES.FontLicense} component={FontLicenseScreen} />
    </Stack.Navigator>
  );
};
