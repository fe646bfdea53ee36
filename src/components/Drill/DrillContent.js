import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Metrics } from '../../theme/Metrics';
import { StorageBanner } from '../Progress/StorageBanner';
import { MicrophoneBanner } from '../Radio/MicrophoneBanner';
import { DrillResult } from './DrillResult';
import { DRILL_VIEWS } from './drillViews';

/** The area between header and controls. `drill` is the value of useDrill. */
export const DrillContent = ({ drill, mode, options }) => {
  const { Prompt, Answer, Detail } = DRILL_VIEWS[mode];
  const { item, result, modelAnswer, showsAnswer, pushToTalk } = drill;
  const isDense = useIsShortScreen();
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
          isTalking={drill.isTalking}
          isAnswered={drill.isAnswered}
          hasResult={result !== null}
          isCompact={showsAnswer || !pushToTalk.isEnabled}
          isDense={isDense}
          showsAnswer={showsAnswer}
        />
        {!result && showsAnswer && Answer && (
          <Answer modelAnswer={modelAnswer} isDense={isDense} />
        )}
        <DrillResult drill={drill} Detail={Detail} isDense={isDense} />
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
