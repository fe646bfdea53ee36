import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useServices } from './ServicesContext';

const DOWNLOAD_POLL_INTERVAL_MS = 2000;

const MicrophoneContext = createContext(null);

const getMicrophoneStatus = (permission, modelStatus) => {
  if (!permission || !modelStatus) {
    return 'checking';
  }
  if (modelStatus !== 'unsupported' && permission !== 'granted') {
    return permission === 'denied'
      ? 'permission_required'
      : 'permission_blocked';
  }
  return modelStatus === 'downloadable' ? 'download_required' : modelStatus;
};

/** Tracks whether speech can be recognized: permission and on-device model. */
export const MicrophoneProvider = ({ children }) => {
  const { appState, permissions, speech } = useServices();
  const [permission, setPermission] = useState(null);
  const [modelStatus, setModelStatus] = useState(null);
  const [hasRequestedDownload, setHasRequestedDownload] = useState(false);

  const refreshModelStatus = useCallback(async () => {
    const { data } = await speech.getModelStatus();
    setModelStatus(current => data ?? current ?? 'unsupported');
  }, [speech]);

  useEffect(() => {
    const refreshStatus = async () => {
      refreshModelStatus();
      const checked = (await permissions.checkMicrophone()).data ?? 'denied';
      // An Android check reports a blocked permission as 'denied'.
      setPermission(current =>
        current === 'blocked' && checked === 'denied' ? current : checked,
      );
    };
    refreshStatus();
    return appState.subscribe(isActive => isActive && refreshStatus());
  }, [appState, permissions, refreshModelStatus]);

  // Android reports no completion, and can stay 'downloadable' until then.
  const isAwaitingDownload =
    modelStatus === 'downloading' ||
    (modelStatus === 'downloadable' && hasRequestedDownload);
  useEffect(() => {
    if (isAwaitingDownload) {
      const id = setInterval(refreshModelStatus, DOWNLOAD_POLL_INTERVAL_MS);
      return () => clearInterval(id);
    }
  }, [isAwaitingDownload, refreshModelStatus]);

  const actions = useMemo(
    () => ({
      openSettings: permissions.openSettings,

      requestPermission: async () => {
        const result = await permissions.requestMicrophone();
        setPermission(result.data ?? 'blocked');
        await refreshModelStatus();
        return result;
      },

      downloadModel: async () => {
        const result = await speech.downloadModel();
        if (result.success) {
          setHasRequestedDownload(true);
          setModelStatus('downloading');
        }
        return result;
      },

      /** Applies what a failed capture proves, until the next status check. */
      reportCaptureError: errorCode => {
        if (errorCode === 'permission_denied') {
          setPermission('blocked');
        } else if (errorCode === 'model_missing') {
          setModelStatus('downloadable');
        } else if (errorCode === 'unsupported') {
          setModelStatus('unsupported');
        }
      },
    }),
    [permissions, refreshModelStatus, speech],
  );

  const status = getMicrophoneStatus(permission, modelStatus);
  const value = useMemo(() => ({ status, ...actions }), [status, actions]);
  return <MicrophoneContext value={value}>{children}</MicrophoneContext>;
};

export const useMicrophone = () => useContext(MicrophoneContext);
