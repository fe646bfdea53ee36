import { createAppStateService } from './appState';
import { createBillingService } from './billing';
import { SYSTEM_CLOCK } from './clock';
import { createContentService } from './content';
import { createHapticsService } from './haptics';
import { createKeepAwakeService } from './keepAwake';
import { createPermissionsService } from './permissions';
import { createPilotVoiceService } from './pilotVoice/pilotVoice';
import { createRecordsService } from './records/recordsService';
import { createSpeechService } from './speech/speech';
import { createTimerService } from './timer';

/**
 * Builds the `services` prop of App. `libraries` has the shape of
 * deviceLibraries; `billing`, `clock` and `content` are optional.
 */
export const createServices = ({
  billing,
  clock = SYSTEM_CLOCK,
  content,
  ...libraries
}) => ({
  speech: createSpeechService(libraries),
  pilotVoice: createPilotVoiceService(libraries),
  haptics: createHapticsService(libraries),
  permissions: createPermissionsService(libraries),
  timer: createTimerService(libraries),
  keepAwake: createKeepAwakeService(libraries),
  appState: createAppStateService(libraries),
  records: createRecordsService({ storage: libraries.storage, clock }),
  billing: createBillingService(billing),
  content: createContentService(content),
  clock,
});
