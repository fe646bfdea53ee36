import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradeCallsign } from '../../atc/drills/grading/gradeCallsign';
import { spellCharacters } from '../../atc/radio/alphabet';
import { getVocabularyHints } from '../../atc/radio/reader/hints';
import { Banner } from '../../components/common/Banner';
import { Bubble } from '../../components/common/Bubble';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { MaxFontScaleContext, Text } from '../../components/common/Text';
import { ListenButton } from '../../components/Radio/ListenButton';
import { MicrophoneBanner } from '../../components/Radio/MicrophoneBanner';
import { TalkButton } from '../../components/Radio/TalkButton';
import { usePreferences } from '../../context/PreferencesContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { NOTHING_HEARD_NOTICE, usePushToTalk } from '../../hooks/usePushToTalk';
import { Metrics } from '../../theme/Metrics';

const CALLSIGN = { type: null, characters: '479CP' };
const SPOKEN_CALLSIGN = spellCharacters(`N${CALLSIGN.characters}`);

const CLEAR_REPORT = {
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

const getReport = ({ transcript, notice, strictness }) => {
  if (!transcript) {
    return notice === NOTHING_HEARD_NOTICE ? SILENT_REPORT : null;
  }
  return gradeCallsign(CALLSIGN, transcript, strictness).correct
    ? CLEAR_REPORT
    : UNCLEAR_REPORT;
};

const RadioCheckScreen = ({ navigation }) => {
  const { strictness } = usePreferences().preferences;
  const isShortScreen = useIsShortScreen();
  const [transcript, setTranscript] = useState(null);
  const pushToTalk = usePushToTalk({
    hints: getVocabularyHints('callsign'),
    onPress: () => setTranscript(null),
    onTranscript: setTranscript,
  });
  const heardText = transcript?.text ?? pushToTalk.partialText;
  const report = getReport({
    transcript,
    notice: pushToTalk.notice,
    strictness,
  });
  const doneAction = { label: 'Done', onPress: () => navigation.goBack() };

  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <Page
        header={<Header title="Radio check" onBack={navigation.goBack} />}
        footer={<TalkButton pushToTalk={pushToTalk} />}
      >
        <MicrophoneBanner />
        <Card style={styles.card}>
          <View style={styles.prompt}>
            <Text variant="kicker" tone="accent" centered>
              Hold the button and say
            </Text>
            <Text variant={isShortScreen ? 'title' : 'display'} centered>
              {`“${SPOKEN_CALLSIGN}”`}
            </Text>
            <ListenButton spoken={SPOKEN_CALLSIGN} />
          </View>
          <Bubble label="Your phone heard">
            <Text tone={heardText ? 'primary' : 'secondary'}>
              {heardText || 'Nothing yet'}
            </Text>
          </Bubble>
        </Card>
        {report && (
          <Banner
            {...report}
            action={report === CLEAR_REPORT ? doneAction : null}
          />
        )}
      </Page>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 12 },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
});

export default RadioCheckScreen;
