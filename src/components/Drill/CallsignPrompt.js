import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { callsignDrill } from '../../atc/drills/callsignDrill';
import { AIRCRAFT_TYPES } from '../../atc/radio/aircraftTypes';
import { usePreferences } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Palette } from '../../theme/Palette';
import { Text } from '../common/Text';
import { PromptCard } from './PromptCard';

/** Lights each token that `partialText` contains. Errors wait for the result. */
export const CallsignPrompt = ({ item, partialText }) => {
  const { strictness } = usePreferences().preferences;
  const tokens = [AIRCRAFT_TYPES[item.type]?.name ?? 'N', ...item.characters];
  const heardElements = useMemo(() => {
    const transcript = { text: partialText, alternatives: [] };
    return callsignDrill.gradeAnswer(item, transcript, strictness).elements;
  }, [item, partialText, strictness]);
  // Spaces make a screen reader say each character.
  const description = `Callsign ${tokens.join(' ')}`;
  useAnnouncement(description);

  return (
    <PromptCard instruction="Say this callsign">
      <View
        testID="drill-prompt"
        accessible
        role="img"
        aria-label={description}
        style={styles.tokens}
      >
        {tokens.map((token, index) => {
          const isHeard = heardElements[index]?.correct;
          const isTypeName = index === 0 && item.type !== null;
          return (
            <View key={index} style={isTypeName && styles.typeRow}>
              <View style={[styles.token, isHeard && styles.heardToken]}>
                <Text
                  testID={isHeard ? 'heard-token' : undefined}
                  variant="monoDisplay"
                  tone={isHeard ? 'accent' : 'primary'}
                  allowFontScaling={false}
                  style={isTypeName && styles.typeName}
                >
                  {token}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </PromptCard>
  );
};

const styles = StyleSheet.create({
  tokens: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 4,
  },
  token: { borderBottomWidth: 3, borderBottomColor: Palette.surface.card },
  heardToken: { borderBottomColor: Palette.accent.base },
  typeRow: { width: '100%', alignItems: 'center' },
  typeName: { fontSize: 28, lineHeight: 34 },
});
