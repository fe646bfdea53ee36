import { captureResult } from './result';

const ERROR_CODE = 'keep_awake_unavailable';

export const createKeepAwakeService = ({ keepAwake }) => ({
  activate: () => captureResult(keepAwake.activateKeepAwake, ERROR_CODE),
  deactivate: () => captureResult(keepAwake.deactivateKeepAwake, ERROR_CODE),
});
