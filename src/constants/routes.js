export const ROUTES = {
  Onboarding: 'Onboarding',
  Main: 'Main',
  Tabs: 'Tabs',
  Home: 'Home',
  Progress: 'Progress',
  Phrasebook: 'Phrasebook',
  Settings: 'Settings',
  Intro: 'Intro',
  Drill: 'Drill',
  Tower: 'Tower',
  TowerGuide: 'TowerGuide',
  Summary: 'Summary',
  Debrief: 'Debrief',
  Paywall: 'Paywall',
  RadioCheck: 'RadioCheck',
  About: 'About',
  FontLicense: 'FontLicense',
};

export const getSessionRoute = mode =>
  mode === 'tower' ? ROUTES.Tower : ROUTES.Drill;

/** Returns the params of ROUTES.Main that select the Home tab with `params`. */
export const getHomeTabParams = params => ({
  screen: ROUTES.Tabs,
  params: { screen: ROUTES.Home, params },
});
