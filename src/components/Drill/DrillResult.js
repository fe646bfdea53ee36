import { StyleSheet } from 'react-native';
import { usePendingVerdict } from '../../hooks/usePendingVerdict';
import { ResultCard } from './ResultCard';

/**
 * The result card. A result's first frame holds only the verdict, and overlays
 * the prompt, since its detail and the resized prompt cost more to draw. `drill`
 * is the value of useDrill.
 */
export const DrillResult = ({ drill, Detail, isDense }) => {
  const pendingResult = usePendingVerdict(drill.pushToTalk.verdictSource);
  const result =
    pendingResult?.grade.status === 'graded' ? pendingResult : drill.result;
  const showsDetail = drill.result !== null;
  return (
    <ResultCard
      result={result}
      isDense={isDense}
      style={!showsDetail && styles.overlay}
    >
      {showsDetail && (
        <Detail
          item={drill.item}
          grade={result.grade}
          modelAnswer={drill.modelAnswer}
          isDense={isDense}
        />
      )}
    </ResultCard>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
