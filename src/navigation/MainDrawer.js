import { createDrawerNavigator } from '@react-navigation/drawer';
import { DrawerMenu } from '../components/Navigation/DrawerMenu';
import { ROUTES } from '../constants/routes';
import { Metrics } from '../theme/Metrics';
import { Palette } from '../theme/Palette';
import { MainTabs } from './MainTabs';

const Drawer = createDrawerNavigator();

const DRAWER_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  overlayColor: Palette.surface.scrim,
  overlayAccessibilityLabel: 'Close menu',
  drawerStyle: {
    width: 300,
    borderTopRightRadius: Metrics.radius.hero,
    borderBottomRightRadius: Metrics.radius.hero,
    backgroundColor: Palette.surface.page,
  },
};

const renderDrawerMenu = ({ navigation }) => (
  <DrawerMenu onClose={navigation.closeDrawer} />
);

export const MainDrawer = () => (
  <Drawer.Navigator
    screenOptions={DRAWER_OPTIONS}
    drawerContent={renderDrawerMenu}
  >
    <Drawer.Screen name={ROUTES.Tabs} component={MainTabs} />
  </Drawer.Navigator>
);
