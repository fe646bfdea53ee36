import { useState } from 'react';
import { StyleSheet } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { gradeCallsign } from '../../atc/drills/grading/gradeCallsign';
import { spellCharacters } from '../../atc/radio/alphabet';
import { getVocabularyHints } from '../../atc/radio/reader/hints';
import { Banner } from '../../components/common/Banner';
import { Bubble } from '../../components/common/Bubble';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Text } from '../../components/common/Text';
import { ListenButton } from '../../components/Radio/ListenButton';
import { MicrophoneBanner } from '../../components/Radio/MicrophoneBanner';
import { TalkButton } from '../../components/Radio/TalkButton';
import { usePreferences } from '../../context/PreferencesContext';
import { NOTHING_HEARD_NOTICE, usePushToTalk } from '../../hooks/usePushToTalk';

const CALLSIGN = { type: null, characters: '479CP' };
const SPOKEN_CALLSIGN = spellCharacters(`N${CALLSIGN.characters}`);

const CLEAR_REPORT = {
  icon: CircleCheck,
  tone: 'success',
  title: 'Loud and clear',
  message: 'Your phone hears you well.',
};
const UNCLEAR_REPORT = {
  title: 'Heard you, but not every word',
  message:
    'Try a quieter room, hold the phone about a hand’s length away, and speak at an even pace.',
};
const SILENT_REPORT = {
  title: 'Nothing heard',
  message:
    'Wait for the button to turn red before you speak, and keep holding until you finish. Uncover the microphone, and disconnect any Bluetooth headset.',
};

const getReport = (transcript, strictness) =>
  gradeCallsign(CALLSIGN, transcript, strictness).correct
    ? CLEAR_REPORT
    : UNCLEAR_REPORT;

const RadioCheckScreen = ({ navigation }) => {
  const { strictness } = usePreferences().preferences;
  const [transcript, setTranscript] = useState(null);
  const pushToTalk = usePushToTalk({
    hints: getVocabularyHints('callsign'),
    onPress: () => setTranscript(null),
    onTranscript: setTranscript,
  });
  const heardText = transcript?.text ?? pushToTalk.partialText;

  return (
    <Page
      header={<Header title="Radio check" onBack={navigation.goBack} />}
      footer={<TalkButton pushToTalk={pushToTalk} />}
    >
      <MicrophoneBanner />
      <Card style={styles.card}>
        <Text variant="kicker" tone="accent" centered>
          Hold the button and say
        </Text>
        <Text variant="title" centered>
          {`“${SPOKEN_CALLSIGN}”`}
        </Text>
        <ListenButton spoken={SPOKEN_CALLSIGN} />
        <Bubble label="Your phone heard">
          <Text tone={heardText ? 'primary' : 'secondary'}>
            {heardText || 'Nothing yet'}
          </Text>
        </Bubble>
      </Card>
      {transcript && <Banner {...getReport(transcript, strictness)} />}
      {pushToTalk.notice === NOTHING_HEARD_NOTICE && (
        <Banner {...SILENT_REPORT} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14, paddingTop: 20 },
});

export default RadioCheckScreen;
