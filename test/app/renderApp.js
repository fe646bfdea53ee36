import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createServices } from '../../src/services/createServices';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { advanceTime } from '../fakes/talkButton';

/** Mounts App over `dependencies`, as a launch does. Requires fake timers. */
export const launchApp = async dependencies => {
  const services = createServices(dependencies);
  render(<App services={services} />);
  await advanceTime(0);
  return { dependencies, services };
};

/**
 * Launches App over fake libraries. `seedRecords(records)` stores data before
 * the launch; the remaining options are those of createFakeDependencies.
 */
export const renderApp = async ({
  onboarded = true,
  access = true,
  preferences,
  seedRecords,
  ...overrides
} = {}) => {
  const dependencies = createFakeDependencies(overrides);
  const { records } = createServices(dependencies);
  await records.loadRecords();
  if (onboarded) {
    records.updatePreferences({ onboarded, ...preferences });
  }
  if (access) {
    records.saveEntitlement(
      await dependencies.billing.purchase('niner_lifetime'),
    );
  }
  seedRecords?.(records);
  await records.syncRecords();
  return launchApp(dependencies);
};

export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
};

export const pressButton = name => pressControl('button', name);

/** From Home, opens the mode titled `title`, selects `choices` and starts. */
export const startMode = async (title, choices = ['Practice']) => {
  await pressButton(new RegExp(`^${title},`));
  for (const choice of choices) {
    await pressControl('radio', choice);
  }
  await pressButton('Start');
};
