import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  callsignDrill,
  getPromptTokens,
  hasLetterWords,
} from '../../atc/drills/callsignDrill';
import { usePreferences } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Palette } from '../../theme/Palette';
import { Text } from '../common/Text';
import { PromptCard } from './PromptCard';

const Token = ({ text, isHeard, isWord }) => (
  <View style={[styles.token, isHeard && styles.heardToken]}>
    <Text
      testID={isHeard ? 'heard-token' : undefined}
      variant="monoDisplay"
      tone={isHeard ? 'accent' : 'primary'}
      allowFontScaling={false}
      style={isWord && styles.word}
    >
      {text}
    </Text>
  </View>
);

/** Highlights the tokens in `partialText`. Only the result marks errors. */
export const CallsignPrompt = ({ item, partialText }) => {
  const { strictness } = usePreferences().preferences;
  const tokens = getPromptTokens(item);
  const hasWords = hasLetterWords(item);
  const heardElements = useMemo(() => {
    const transcript = { text: partialText, alternatives: [] };
    return callsignDrill.gradeAnswer(item, transcript, strictness).elements;
  }, [item, partialText, strictness]);
  // Spaces make a screen reader say each character.
  const description = `Callsign ${tokens.join(' ')}`;
  useAnnouncement(description);
  const tokenElements = tokens.map((text, index) => (
    <Token
      key={index}
      text={text}
      isHeard={heardElements[index]?.correct}
      isWord={hasWords || text.length > 1}
    />
  ));

  return (
    <PromptCard instruction="Say this callsign">
      <View
        testID="drill-prompt"
        accessible
        role="img"
        aria-label={description}
        style={styles.tokens}
      >
        {item.type && tokenElements[0]}
        <View style={[styles.row, hasWords && styles.wordRow]}>
          {item.type ? tokenElements.slice(1) : tokenElements}
        </View>
      </View>
    </PromptCard>
  );
};

const styles = StyleSheet.create({
  tokens: { alignSelf: 'stretch', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 4,
  },
  wordRow: { columnGap: 12 },
  token: { borderBottomWidth: 3, borderBottomColor: Palette.surface.card },
  heardToken: { borderBottomColor: Palette.accent.base },
  word: { fontSize: 26, lineHeight: 34 },
});
