import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { listAchievements } from '../../atc/progress/achievements';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { AchievementCard } from '../../components/Progress/AchievementCard';
import { Statistics } from '../../components/Progress/Statistics';
import { StorageBanner } from '../../components/Progress/StorageBanner';
import { useProgress } from '../../context/ProgressContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { Metrics } from '../../theme/Metrics';

// The list would otherwise scroll to hold its first row when the header grows.
const NO_SCROLL_ANCHOR = { disabled: true };

const hasStatistics = ({ recentSessions, elementStats, letterStats }) =>
  [recentSessions, elementStats, letterStats].some(
    record => Object.keys(record).length > 0,
  );

const renderAchievement = ({ item }) => <AchievementCard achievement={item} />;

const ProgressScreen = ({ navigation }) => {
  const now = useCurrentTime();
  const progress = useProgress();
  const { openMode } = useModeNavigation();
  const showsStatistics = hasStatistics(progress);

  const listHeader = (
    <View style={styles.listHeader}>
      <StorageBanner />
      {showsStatistics ? (
        <Statistics progress={progress} now={now} onModePress={openMode} />
      ) : (
        <EmptyState
          icon={ChartLine}
          title="Complete a session to see stats"
          message="Your accuracy for each letter and a chart for each mode will appear here."
          action={{
            label: 'Start with the alphabet',
            onPress: () => openMode('alphabet'),
          }}
        />
      )}
      <Section title="Achievements" detail="Earned in Practice" />
    </View>
  );

  return (
    <Page
      insideTabs
      scrollable={false}
      header={<Header title="Progress" onMenu={navigation.openDrawer} />}
    >
      <FlashList
        // A new key returns the list to the top after a reset.
        key={showsStatistics ? 'statistics' : 'empty'}
        data={listAchievements(progress.achievements, now)}
        keyExtractor={achievement => achievement.id}
        renderItem={renderAchievement}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { padding: Metrics.gutter },
  listHeader: { gap: Metrics.gutter },
});

export default ProgressScreen;
