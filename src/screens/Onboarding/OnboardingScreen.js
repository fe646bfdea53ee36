import { useState } from 'react';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Headline } from '../../components/common/Headline';
import { Page } from '../../components/common/Page';
import { Tip } from '../../components/common/Tip';
import { ModeList } from '../../components/Navigation/ModeList';
import { RingedIcon } from '../../components/Onboarding/RingedIcon';
import { StepIndicator } from '../../components/Onboarding/StepIndicator';
import { ONBOARDING_STEPS } from '../../constants/onboardingSteps';
import { ROUTES, getHomeTabParams } from '../../constants/routes';
import { useMicrophone } from '../../context/MicrophoneContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const OnboardingScreen = ({ navigation }) => {
  const { updatePreferences } = usePreferences();
  const { requestPermission } = useMicrophone();
  const [stepIndex, setStepIndex] = useState(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const { icon, text, accent, description, note, showsModes } =
    ONBOARDING_STEPS[stepIndex];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  useAnnouncement(`${text} ${accent}. ${description}`);

  const completeOnboarding = offersRadioCheck => {
    updatePreferences({ onboarded: true });
    navigation.replace(ROUTES.Main, getHomeTabParams({ offersRadioCheck }));
  };

  const handleAllow = async () => {
    setIsRequesting(true);
    await requestPermission();
    completeOnboarding(true);
  };

  const footer = isLastStep ? (
    <>
      <Button
        variant="link"
        label="Not now"
        disabled={isRequesting}
        onPress={() => completeOnboarding(false)}
      />
      <Button
        variant="main"
        icon={Mic}
        label="Allow microphone"
        loading={isRequesting}
        onPress={handleAllow}
      />
    </>
  ) : (
    <Button
      variant="main"
      label="Next"
      onPress={() => setStepIndex(stepIndex + 1)}
    />
  );

  return (
    <Page
      header={
        <Header
          title="Niner"
          leading={stepIndex === 0 && <BrandMark size={28} />}
          onBack={stepIndex > 0 && (() => setStepIndex(stepIndex - 1))}
        >
          <StepIndicator
            stepIndex={stepIndex}
            stepCount={ONBOARDING_STEPS.length}
          />
        </Header>
      }
      footer={footer}
      contentKey={stepIndex}
    >
      <Headline text={text} accent={accent} description={description} />
      {note && <Tip icon={Info}>{note}</Tip>}
      {showsModes ? <ModeList /> : <RingedIcon icon={icon} />}
    </Page>
  );
};

export default OnboardingScreen;
