import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createServices } from '../../src/services/createServices';
import { Palette } from '../../src/theme/Palette';
import { createLocalStore } from '../localStore';
import { createBrowserContent } from './content';
import { createBrowserLibraries } from './libraries/createBrowserLibraries';
import { TestPanel } from './panel/TestPanel';
import { createPanelSettings } from './panelSettings';
import { isolateKeyboardEvents } from './talkButton';
import { createTypedSpeech } from './typedSpeech';

const CSS_COLORS = {
  ...Palette.surface,
  ...Palette.line,
  backdrop: Palette.radar.background,
  accent: Palette.accent.base,
  warning: Palette.warning.base,
  text: Palette.text.primary,
  secondary: Palette.text.secondary,
};

const appElement = document.getElementById('app');
const panelElement = document.getElementById('panel');

// ?fullscreen gives the app the whole of a narrow window, with the panel below
// the fold.
const query = new URLSearchParams(location.search);
appElement.classList.toggle('fullscreen', query.has('fullscreen'));

Object.entries(CSS_COLORS).forEach(([name, color]) =>
  document.documentElement.style.setProperty(`--${name}`, color),
);
isolateKeyboardEvents(panelElement);
// Keeps the keyboard from reaching the controls of an inactive tab.
enableScreens();

const panelRef = createRef();
const settings = createPanelSettings();
const typedSpeech = createTypedSpeech();
const libraries = createBrowserLibraries({
  settings,
  typedSpeech,
  onOpenSettings: () => panelRef.current.expand(),
});
const { storage } = libraries;
const localStore = createLocalStore({ storage });
const content = createBrowserContent(settings, query.get('seed'));
const services = createServices({ ...libraries, billing: localStore, content });

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: appElement,
  initialProps: { services },
});

createRoot(panelElement).render(
  <TestPanel
    ref={panelRef}
    settings={settings}
    typedSpeech={typedSpeech}
    localStore={localStore}
    services={services}
    storage={storage}
  />,
);
