import { StyleSheet } from 'react-native';
import { LETTERS } from '../../atc/radio/alphabet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../common/Text';
import { PromptCard } from './PromptCard';

/** A result states the word itself, so only the pronunciation stays beside it. */
export const AlphabetPrompt = ({
  item: { letter },
  showsAnswer,
  hasResult,
}) => {
  const { word, pronunciation } = LETTERS[letter];
  useAnnouncement(`Letter ${letter}`);
  return (
    <PromptCard instruction="Say this letter’s word">
      {/* In the monospaced font, O is as narrow as a zero. */}
      <Text
        testID="drill-prompt"
        variant="display"
        allowFontScaling={false}
        style={styles.letter}
      >
        {letter}
      </Text>
      {showsAnswer && !hasResult && (
        <Text variant="display" tone="accent">
          {word}
        </Text>
      )}
      {showsAnswer && (
        <Text variant="monoLarge" tone="secondary">
          {pronunciation}
        </Text>
      )}
    </PromptCard>
  );
};

const styles = StyleSheet.create({
  letter: { fontSize: 120, lineHeight: 146 },
});
