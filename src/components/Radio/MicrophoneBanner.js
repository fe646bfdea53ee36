import { useState } from 'react';
import Download from 'lucide-react-native/icons/download';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useMicrophone } from '../../context/MicrophoneContext';
import { Banner } from '../common/Banner';

const BANNERS = {
  permission_required: {
    icon: MicOff,
    title: 'Niner needs the microphone',
    message: 'It listens only while you hold the talk button.',
  },
  permission_blocked: {
    title: 'Microphone is off',
    message: 'Allow microphone and speech access to talk.',
  },
  download_required: {
    title: 'Speech pack needed',
    message: 'One download, then Niner hears you offline.',
  },
  download_failed: {
    title: 'Download failed',
    message:
      'Try again, or add English (US) in your phone’s dictation settings.',
  },
  downloading: {
    icon: Download,
    tone: 'accent',
    title: 'Downloading the speech pack',
    message: 'You can talk as soon as it finishes.',
  },
  unsupported: {
    icon: MicOff,
    title: 'No on-device speech recognition',
    message:
      'Voice practice needs Android 13 or later, or Dictation turned on in iOS. Learn still works.',
  },
};

/** Says why the trainee cannot talk and offers the fix; null when ready. */
export const MicrophoneBanner = () => {
  const { status, requestPermission, openSettings, downloadModel } =
    useMicrophone();
  const [downloadStatus, setDownloadStatus] = useState('idle');

  const handleDownload = async () => {
    setDownloadStatus('pending');
    const { success } = await downloadModel();
    setDownloadStatus(success ? 'idle' : 'failed');
  };

  const settingsAction = { label: 'Open settings', onPress: openSettings };
  const actionsByStatus = {
    permission_required: {
      action: { label: 'Allow microphone', onPress: requestPermission },
      secondaryAction: settingsAction,
    },
    permission_blocked: { action: settingsAction },
    download_required: {
      action: {
        label: 'Download',
        loading: downloadStatus === 'pending',
        onPress: handleDownload,
      },
    },
  };

  const hasDownloadFailed =
    status === 'download_required' && downloadStatus === 'failed';
  const banner = BANNERS[hasDownloadFailed ? 'download_failed' : status];
  return banner ? <Banner {...banner} {...actionsByStatus[status]} /> : null;
};
