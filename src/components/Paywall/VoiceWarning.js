import MicOff from 'lucide-react-native/icons/mic-off';
import { useMicrophone } from '../../context/MicrophoneContext';
import { Banner } from '../common/Banner';

const PERMISSION_TITLE =
  'Practice needs the microphone, which is not allowed yet';
const DOWNLOAD_TITLE = 'Practice needs the English speech download first';

const TITLES_BY_STATUS = {
  permission_required: PERMISSION_TITLE,
  permission_blocked: PERMISSION_TITLE,
  download_required: DOWNLOAD_TITLE,
  downloading: DOWNLOAD_TITLE,
  unsupported: 'Voice practice will not work on this phone',
};

/** Warns before a purchase that speech cannot be recognized; null when it can. */
export const VoiceWarning = () => {
  const title = TITLES_BY_STATUS[useMicrophone().status];
  return title ? (
    <Banner
      icon={MicOff}
      title={title}
      message="Without speech recognition on the phone, you can read and listen in Learn, but Niner cannot hear or grade you."
    />
  ) : null;
};
