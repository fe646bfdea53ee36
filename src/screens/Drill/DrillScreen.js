import { Page } from '../../components/common/Page';
import { MaxFontScaleContext } from '../../components/common/Text';
import { DrillContent } from '../../components/Drill/DrillContent';
import {
  DrillControls,
  getTalkNotice,
} from '../../components/Drill/DrillControls';
import { DrillHeader } from '../../components/Drill/DrillHeader';
import { MODES } from '../../constants/modes';
import { ROUTES } from '../../constants/routes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDrill } from '../../hooks/useDrill';
import { useExitConfirmation } from '../../hooks/useExitConfirmation';
import { Metrics } from '../../theme/Metrics';

const describeResult = drill => {
  if (!drill.result || drill.isTalking) {
    return null;
  }
  const { correct, feedback } = drill.result.grade;
  return correct ? 'Correct' : `Wrong. ${feedback} ${getTalkNotice(drill)}`;
};

const DrillScreen = ({ navigation, route }) => {
  const { mode, learnMode, options, items } = route.params;
  const isConfirmingExit = useExitConfirmation({
    title: 'Leave this session?',
    message:
      'Your answers so far are saved, but the session will not count towards a best or your daily streak.',
  });
  const drill = useDrill({
    mode,
    learnMode,
    options,
    items,
    isPaused: isConfirmingExit,
    onComplete: outcome =>
      navigation.replace(ROUTES.Summary, {
        ...outcome,
        mode,
        learnMode,
        options,
      }),
  });
  useAnnouncement(describeResult(drill));

  const handleSwitchToLearn = () =>
    navigation.replace(ROUTES.Drill, { ...route.params, learnMode: true });

  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <Page
        scrollable={false}
        header={
          <DrillHeader
            title={MODES[mode].title}
            itemNumber={drill.index + 1}
            itemCount={drill.itemCount}
            runLength={drill.runLength}
            onClose={navigation.goBack}
          />
        }
        footer={
          <DrillControls drill={drill} onSwitchToLearn={handleSwitchToLearn} />
        }
      >
        <DrillContent drill={drill} mode={mode} options={options} />
      </Page>
    </MaxFontScaleContext>
  );
};

export default DrillScreen;
