import { StyleSheet, View } from 'react-native';
import Flame from 'lucide-react-native/icons/flame';
import { getCurrentStreak } from '../../atc/progress/dailyStreak';
import { MODE_ORDER } from '../../atc/progress/sessions';
import { Badge } from '../../components/common/Badge';
import { BrandMark } from '../../components/common/BrandMark';
import { Header } from '../../components/common/Header';
import { Headline } from '../../components/common/Headline';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Tip } from '../../components/common/Tip';
import { ModeTile } from '../../components/Home/ModeTile';
import { NextStepCard } from '../../components/Home/NextStepCard';
import { RadioCheckOffer } from '../../components/Home/RadioCheckOffer';
import { StorageBanner } from '../../components/Progress/StorageBanner';
import { MicrophoneBanner } from '../../components/Radio/MicrophoneBanner';
import { DAILY_TIPS } from '../../constants/dailyTips';
import { ROUTES } from '../../constants/routes';
import { useMicrophone } from '../../context/MicrophoneContext';
import { useProgress } from '../../context/ProgressContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { useHasLargeText } from '../../hooks/useTextScale';
import { formatCount } from '../../utils/format';

const getGreeting = hour => {
  if (hour >= 5 && hour < 12) {
    return 'Good morning,';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon,' : 'Good evening,';
};

const DashboardScreen = ({ navigation, route }) => {
  const now = useCurrentTime();
  const progress = useProgress();
  const isMicrophoneReady = useMicrophone().status === 'ready';
  const { isModeLocked, openMode } = useModeNavigation();
  const hasLargeText = useHasLargeText();
  const streakDays = getCurrentStreak(progress.dailyStreak, now);
  const streakLabel = formatCount(streakDays, 'day');

  const handleOfferDismiss = () =>
    navigation.setParams({ offersRadioCheck: false });

  const handleOfferAccept = () => {
    handleOfferDismiss();
    navigation.navigate(ROUTES.RadioCheck);
  };

  return (
    <Page
      insideTabs
      header={
        <Header
          title="Niner"
          leading={<BrandMark size={28} />}
          onMenu={navigation.openDrawer}
        >
          <Badge
            icon={Flame}
            tone={streakDays > 0 ? 'warning' : 'secondary'}
            label={streakLabel}
            description={`Daily streak: ${streakLabel}`}
          />
        </Header>
      }
    >
      <Headline
        text={getGreeting(now.getHours())}
        accent="you’re on frequency"
      />
      <StorageBanner />
      <MicrophoneBanner />
      {route.params?.offersRadioCheck && isMicrophoneReady && (
        <RadioCheckOffer
          onAccept={handleOfferAccept}
          onDismiss={handleOfferDismiss}
        />
      )}
      <NextStepCard />
      <Section title="Training ladder">
        <View style={styles.tiles}>
          {MODE_ORDER.map(mode => (
            <ModeTile
              key={mode}
              mode={mode}
              progress={progress}
              isLocked={isModeLocked(mode)}
              isWide={hasLargeText || mode === 'tower'}
              onPress={() => openMode(mode)}
            />
          ))}
        </View>
      </Section>
      <Tip>{DAILY_TIPS[now.getDate() % DAILY_TIPS.length]}</Tip>
    </Page>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

export default DashboardScreen;
