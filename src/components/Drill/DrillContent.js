import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Metrics } from '../../theme/Metrics';
import { StorageBanner } from '../Progress/StorageBanner';
import { MicrophoneBanner } from '../Radio/MicrophoneBanner';
import { DRILL_VIEWS } from './drillViews';
import { ResultCard } from './ResultCard';

const MIN_REGULAR_HEIGHT = 750;

const useIsShortScreen = () => {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < MIN_REGULAR_HEIGHT;
};

/** The area between header and controls. `drill` is the value of useDrill. */
export const DrillContent = ({ drill, mode, learnMode, options }) => {
  const { Prompt, Answer, Detail } = DRILL_VIEWS[mode];
  const { item, result, modelAnswer, isAnswered, pushToTalk } = drill;
  const isDense = useIsShortScreen();
  const showsAnswer = learnMode || isAnswered;
  const scrollView = useRef(null);
  // The words to say are last, so any overflow hides the top of the prompt.
  const handleContentSizeChange = () =>
    scrollView.current?.scrollToEnd({ animated: false });

  return (
    <View style={[styles.area, isDense && styles.denseArea]}>
      <StorageBanner />
      <MicrophoneBanner />
      <ScrollView
        ref={scrollView}
        onContentSizeChange={handleContentSizeChange}
        tabIndex={0}
        testID="drill-content"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isDense && styles.denseContent]}
      >
        <Prompt
          item={item}
          initialItem={drill.initialItem}
          options={options}
          partialText={pushToTalk.partialText}
          repeatCount={drill.repeatCount}
          isTalking={pushToTalk.status !== 'idle'}
          isAnswered={isAnswered}
          isCompact={showsAnswer || !pushToTalk.isEnabled}
          showsAnswer={showsAnswer}
        />
        {result && (
          <ResultCard result={result} isDense={isDense}>
            <Detail
              item={item}
              grade={result.grade}
              modelAnswer={modelAnswer}
              isDense={isDense}
            />
          </ResultCard>
        )}
        {!result && showsAnswer && Answer && (
          <Answer modelAnswer={modelAnswer} isDense={isDense} />
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    flex: 1,
    gap: 12,
    paddingHorizontal: Metrics.gutter,
    paddingTop: Metrics.gutter,
    paddingBottom: 4,
  },
  denseArea: { gap: 8, paddingTop: 8, paddingBottom: 0 },
  content: { flexGrow: 1, gap: 12 },
  denseContent: { gap: 8 },
});
