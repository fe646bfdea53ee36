import { screen } from '@testing-library/react-native';
import { createShift } from '../../src/atc/tower/shift';
import { renderApp, startMode } from '../app/renderApp';

export const CESSNA_ON_FINAL = {
  callsign: 'N472CP',
  type: 'C172',
  state: 'final',
  runway: '27L',
  x: 2.1,
};

export const LANDING_CLEARANCE = 'Cessna 472CP runway 27 left cleared to land';

/**
 * Launches App and starts an arrivals shift. `config` overrides the argument of
 * createShift, and the remaining options are those of renderApp.
 */
export const startShift = async ({
  choices = ['Practice'],
  config,
  ...options
} = {}) => {
  const overrides = { seed: 1, openingTraffic: [CESSNA_ON_FINAL], ...config };
  const { dependencies, services } = await renderApp({
    content: { createShift: base => createShift({ ...base, ...overrides }) },
    ...options,
  });
  await startMode('Tower simulator', choices);
  return { ...dependencies, records: services.records };
};

export const getStrip = callsign =>
  screen.getByLabelText(new RegExp(`^${callsign},`));

export const getRemainingTime = () => screen.getByRole('timer').props.children;
