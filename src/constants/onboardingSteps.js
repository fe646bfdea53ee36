import { Platform } from 'react-native';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const ONBOARDING_STEPS = [
  {
    icon: Pointer,
    text: 'Hold to talk,',
    accent: 'release to send',
    description:
      'Niner teaches tower radio by voice. Hold the big button, wait for it to turn red, and speak. Let go, and Niner checks every word.',
  },
  {
    icon: ShieldCheck,
    text: 'Your voice stays',
    accent: 'on this phone',
    description:
      'Speech is recognised on the phone, even in airplane mode. No audio is recorded or sent, and there is no account to make.',
  },
  {
    text: 'Five steps,',
    accent: 'from Alfa to tower',
    description:
      'Each mode builds on the one before. Learn shows you the answer first, and Practice keeps score.',
    showsModes: true,
  },
  {
    icon: Mic,
    text: 'One last thing:',
    accent: 'the microphone',
    description:
      'Niner listens only while you hold the talk button. Without the microphone you can still read and listen in Learn.',
    note: Platform.select({
      ios: 'Apple’s speech prompt comes next, and says that speech data is sent to Apple. That wording is the same for every app. Niner uses only recognition on your phone, and refuses to listen without it.',
    }),
  },
];
