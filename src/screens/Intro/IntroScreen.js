import { useState } from 'react';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { canStartSession } from '../../atc/progress/access';
import { SCENARIOS } from '../../atc/tower/scenarios';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ChoiceField } from '../../components/common/ChoiceField';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { WorkedExample } from '../../components/Drill/WorkedExample';
import { ModeCard } from '../../components/Progress/ModeCard';
import { MicrophoneBanner } from '../../components/Radio/MicrophoneBanner';
import { ScenarioPicker } from '../../components/Tower/ScenarioPicker';
import { MODES } from '../../constants/modes';
import { ROUTES } from '../../constants/routes';
import {
  getDefaultOptions,
  getVisibleFields,
} from '../../constants/sessionOptions';
import { useAccess } from '../../context/AccessContext';
import { useProgress } from '../../context/ProgressContext';
import { useModeNavigation } from '../../hooks/useModeNavigation';

const describeSession = ({ learnMode, allowsLearn }) => {
  if (!allowsLearn) {
    return 'This shift has no prompts, so it is always Practice.';
  }
  return learnMode
    ? 'See and hear the answer first. Sets no personal best.'
    : 'Answer from memory, for bests and achievements.';
};

const IntroScreen = ({ navigation, route }) => {
  const { mode } = route.params;
  const { hasAccess } = useAccess();
  const progress = useProgress();
  const { isModeLocked, openSession } = useModeNavigation();
  const [options, setOptions] = useState(() => getDefaultOptions(mode));
  const [prefersLearn, setPrefersLearn] = useState(
    !hasAccess || !progress.recentSessions[mode]?.length,
  );

  const allowsLearn =
    mode !== 'tower' || SCENARIOS[options.scenarioId].allowsLearn;
  const learnMode = prefersLearn && allowsLearn;
  const canStart = canStartSession({ hasAccess, mode, learnMode });
  const fields = getVisibleFields(mode, options);

  const updateOption = (key, value) => setOptions({ ...options, [key]: value });

  const renderField = ({ key, title, hint, choices }) => (
    <ChoiceField
      key={key}
      title={title}
      hint={hint}
      choices={choices}
      value={options[key]}
      onChange={value => updateOption(key, value)}
    />
  );

  return (
    <Page
      header={
        <Header title={MODES[mode].title} onBack={navigation.goBack}>
          {isModeLocked(mode) && (
            <Badge label="Preview" icon={Lock} tone="warning" />
          )}
        </Header>
      }
      footer={
        <Button
          variant="main"
          icon={canStart ? AudioLines : Lock}
          label={canStart ? 'Start' : 'Unlock to start'}
          onPress={() => openSession({ mode, learnMode, options })}
        />
      }
    >
      {canStart && <MicrophoneBanner />}
      <ChoiceField
        title="Session"
        hint={describeSession({ learnMode, allowsLearn })}
        choices={[
          {
            value: true,
            label: 'Learn',
            icon: GraduationCap,
            disabled: !allowsLearn,
          },
          { value: false, label: 'Practice', icon: hasAccess ? Target : Lock },
        ]}
        value={learnMode}
        onChange={setPrefersLearn}
      />
      {mode === 'tower' && (
        <ScenarioPicker
          scenarioId={options.scenarioId}
          passedLessons={progress.passedLessons}
          onChange={scenarioId => updateOption('scenarioId', scenarioId)}
        />
      )}
      {fields.filter(field => field.precedesExample).map(renderField)}
      {learnMode && <WorkedExample mode={mode} />}
      {fields.filter(field => !field.precedesExample).map(renderField)}
      {mode === 'tower' && hasAccess && (
        <Button
          variant="ghost"
          icon={BookOpen}
          label="What you can say"
          onPress={() =>
            navigation.navigate(ROUTES.TowerGuide, {
              scenarioId: options.scenarioId,
            })
          }
        />
      )}
      {!learnMode && (
        <ModeCard mode={mode} title="Your results" progress={progress} />
      )}
    </Page>
  );
};

export default IntroScreen;
