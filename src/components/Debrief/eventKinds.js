import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Ear from 'lucide-react-native/icons/ear';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Display data by the `kind` of a debrief event. */
export const EVENT_KINDS = {
  conflict: { label: 'Conflict', icon: TriangleAlert, tone: 'danger' },
  missed_readback: { label: 'Missed readback', icon: Ear, tone: 'danger' },
  late_clearance: {
    label: 'Late clearance',
    icon: ClockAlert,
    tone: 'warning',
  },
  wording: { label: 'Wording', icon: MessageSquareWarning, tone: 'warning' },
};
