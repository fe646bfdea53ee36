import { StyleSheet } from 'react-native';
import { LETTERS } from '../../atc/radio/alphabet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../common/Text';
import { PromptCard } from './PromptCard';

export const AlphabetPrompt = ({ item: { letter }, showsAnswer }) => {
  const { word, pronunciation } = LETTERS[letter];
  useAnnouncement(`Letter ${letter}`);
  return (
    <PromptCard instruction="Say this letter’s word">
      <Text
        testID="drill-prompt"
        variant="monoDisplay"
        allowFontScaling={false}
        style={styles.letter}
      >
        {letter}
      </Text>
      {showsAnswer && (
        <>
          <Text variant="display" tone="accent">
            {word}
          </Text>
          <Text variant="monoLarge" tone="secondary">
            {pronunciation}
          </Text>
        </>
      )}
    </PromptCard>
  );
};

const styles = StyleSheet.create({
  letter: { fontSize: 120, lineHeight: 146 },
});
