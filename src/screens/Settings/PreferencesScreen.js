import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Banner } from '../../components/common/Banner';
import { ChoiceField } from '../../components/common/ChoiceField';
import { Header } from '../../components/common/Header';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ROUTES } from '../../constants/routes';
import { useDialog } from '../../context/DialogContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useProgressActions } from '../../context/ProgressContext';

const STRICTNESS_CHOICES = [
  { value: 'lenient', label: 'Lenient' },
  { value: 'strict', label: 'Strict' },
];

const STRICTNESS_HINTS = {
  lenient:
    'A word that the phone nearly caught still passes, such as “Harley” for Charlie. A wrong word never does.',
  strict: 'Every word must be heard clearly. Best in a quiet room.',
};

const RESET_DIALOG = {
  title: 'Reset progress?',
  message:
    'This deletes all sessions, statistics, bests, your streak and achievements, and cannot be undone. Settings and your purchase are kept.',
  confirmLabel: 'Reset',
  destructive: true,
};

const RESET_SUCCESS_NOTICE = {
  title: 'Progress reset',
  tone: 'success',
  icon: CircleCheck,
};
const RESET_FAILURE_NOTICE = {
  title: 'The reset could not be saved',
  message: 'Free some space on this phone, then try again.',
};

const PreferencesScreen = ({ navigation }) => {
  const { preferences, updatePreferences } = usePreferences();
  const { resetProgress } = useProgressActions();
  const { requestConfirmation } = useDialog();
  const [notice, setNotice] = useState(null);

  useFocusEffect(useCallback(() => () => setNotice(null), []));

  const handleReset = async () => {
    if (await requestConfirmation(RESET_DIALOG)) {
      const { success } = await resetProgress();
      setNotice(success ? RESET_SUCCESS_NOTICE : RESET_FAILURE_NOTICE);
    }
  };

  return (
    <Page
      insideTabs
      header={<Header title="Settings" onMenu={navigation.openDrawer} />}
      footer={notice && <Banner {...notice} />}
    >
      <Section title="Radio" compact>
        <ListCard>
          <SwitchRow
            icon={Vibrate}
            title="Haptics"
            hint="Feel a tap when you press to talk"
            value={preferences.haptics}
            onChange={haptics => updatePreferences({ haptics })}
          />
          <SwitchRow
            icon={Volume2}
            title="Pilot voice"
            hint="Hear calls and readbacks aloud"
            value={preferences.pilotVoice}
            onChange={pilotVoice => updatePreferences({ pilotVoice })}
          />
          <ListRow
            icon={Radio}
            title="Radio check"
            hint="See what your phone hears"
            onPress={() => navigation.navigate(ROUTES.RadioCheck)}
          />
        </ListCard>
      </Section>
      <ChoiceField
        title="Recognition strictness"
        hint={STRICTNESS_HINTS[preferences.strictness]}
        choices={STRICTNESS_CHOICES}
        value={preferences.strictness}
        onChange={strictness => updatePreferences({ strictness })}
      />
      <Section title="App" compact>
        <ListCard>
          <ListRow
            icon={CreditCard}
            title="Manage purchase"
            hint="See your access, buy or restore"
            onPress={() => navigation.navigate(ROUTES.Paywall)}
          />
          <ListRow
            icon={Info}
            title="About"
            hint="Version, privacy and licences"
            onPress={() => navigation.navigate(ROUTES.About)}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title="Reset progress"
            hint="Delete sessions, stats and achievements"
            trailing={false}
            onPress={handleReset}
          />
        </ListCard>
      </Section>
    </Page>
  );
};

export default PreferencesScreen;
