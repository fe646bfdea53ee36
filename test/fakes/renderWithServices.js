import { render } from '@testing-library/react-native';
import { MicrophoneProvider } from '../../src/context/MicrophoneContext';
import { PreferencesProvider } from '../../src/context/PreferencesContext';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { createServices } from '../../src/services/createServices';
import { createFakeDependencies } from './createFakeDependencies';
import { advanceTime } from './talkButton';

/**
 * Renders `element` over the real services and the providers that radio parts
 * need. Returns the fakes; `options` goes to createFakeDependencies.
 */
export const renderWithServices = async (
  element,
  { preferences = {}, ...options } = {},
) => {
  jest.useFakeTimers();
  const dependencies = createFakeDependencies(options);
  const services = createServices(dependencies);
  services.records.updatePreferences(preferences);
  await services.records.loadRecords();

  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <PreferencesProvider>
        <MicrophoneProvider>{children}</MicrophoneProvider>
      </PreferencesProvider>
    </ServicesProvider>
  );
  render(element, { wrapper });
  await advanceTime(0);
  return { ...dependencies, services };
};
