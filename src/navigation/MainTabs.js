import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { TabBar } from '../components/Navigation/TabBar';
import { ROUTES } from '../constants/routes';
import DashboardScreen from '../screens/Home/DashboardScreen';
import PhrasebookScreen from '../screens/Phrasebook/PhrasebookScreen';
import ProgressScreen from '../screens/Progress/ProgressScreen';
import PreferencesScreen from '../screens/Settings/PreferencesScreen';

const Tab = createBottomTabNavigator();

const TAB_OPTIONS = { headerShown: false };

const TABS = [
  { name: ROUTES.Home, icon: House, component: DashboardScreen },
  { name: ROUTES.Progress, icon: ChartLine, component: ProgressScreen },
  { name: ROUTES.Phrasebook, icon: BookOpen, component: PhrasebookScreen },
  {
    name: ROUTES.Settings,
    icon: SlidersHorizontal,
    component: PreferencesScreen,
  },
];

const renderTabBar = ({ state, navigation }) => (
  <TabBar
    tabs={TABS}
    selectedIndex={state.index}
    onSelect={navigation.navigate}
  />
);

export const MainTabs = () => (
  <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
    {TABS.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);
