import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccessProvider } from './src/context/AccessContext';
import { DialogProvider } from './src/context/DialogContext';
import { MicrophoneProvider } from './src/context/MicrophoneContext';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { ProgressProvider } from './src/context/ProgressContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { Palette } from './src/theme/Palette';

const App = ({ services }) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider>
      <ServicesProvider services={services}>
        <PreferencesProvider>
          <AccessProvider>
            <ProgressProvider>
              <MicrophoneProvider>
                <DialogProvider>
                  <NavigationRoot />
                </DialogProvider>
              </MicrophoneProvider>
            </ProgressProvider>
          </AccessProvider>
        </PreferencesProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Palette.surface.page },
});

export default App;
