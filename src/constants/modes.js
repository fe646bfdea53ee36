import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plane from 'lucide-react-native/icons/plane';
import Radar from 'lucide-react-native/icons/radar';
import TowerControl from 'lucide-react-native/icons/tower-control';

/** Display data of the training modes, by mode id. */
export const MODES = {
  alphabet: {
    title: 'Phonetic alphabet',
    summary: 'Alfa to Zulu, by voice',
    unit: 'letters',
    icon: ALargeSmall,
  },
  callsign: {
    title: 'Callsigns',
    summary: 'Read any tail number aloud',
    unit: 'callsigns',
    icon: Plane,
  },
  traffic: {
    title: 'Traffic calls',
    summary: 'Point out traffic on the radar',
    unit: 'calls',
    icon: Radar,
  },
  phrase: {
    title: 'Phraseology',
    summary: 'Clearances and readbacks',
    unit: 'phrases',
    icon: MessagesSquare,
  },
  tower: {
    title: 'Tower simulator',
    summary: 'Work two runways by voice',
    unit: 'minutes',
    icon: TowerControl,
  },
};
