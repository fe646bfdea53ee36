import { ScrollView, StyleSheet, View } from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { ChoiceGroup } from '../../components/common/ChoiceGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Text } from '../../components/common/Text';
import { EntryList } from '../../components/Phrasebook/EntryList';
import { PatternDiagram } from '../../components/Phrasebook/PatternDiagram';
import { SearchField } from '../../components/Phrasebook/SearchField';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { usePhrasebook } from '../../hooks/usePhrasebook';
import { Metrics } from '../../theme/Metrics';
import { formatCount } from '../../utils/format';

const LockedNotice = ({ title }) => {
  const { openPaywall } = useModeNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={title}
      message="Full access opens numbers, callsigns and every tower phrase, with examples to hear."
      action={{ label: 'See plans', onPress: openPaywall }}
    />
  );
};

const renderListHeader = ({ section, entries }) => {
  if (entries.length === 0) {
    return null;
  }
  if (!section) {
    return (
      <Text aria-live="polite" variant="kicker" tone="secondary">
        {formatCount(entries.length, 'result')}
      </Text>
    );
  }
  return section.id === 'pattern' ? <PatternDiagram /> : null;
};

const renderListFooter = ({ hasAccess, section, entries }) => {
  if (section) {
    return section.isLocked ? (
      <LockedNotice title="This section is locked" />
    ) : null;
  }
  if (!hasAccess) {
    const title =
      entries.length > 0
        ? 'Only the alphabet was searched'
        : 'No match in the alphabet';
    return <LockedNotice title={title} />;
  }
  return entries.length === 0 ? (
    <EmptyState
      icon={SearchX}
      tone="secondary"
      title="No match"
      message="Try fewer words, or one that you heard on the radio, such as “hold” or “downwind”."
    />
  ) : null;
};

const PhrasebookScreen = ({ navigation }) => {
  const phrasebook = usePhrasebook();
  const { hasAccess, sections, section } = phrasebook;
  return (
    <Page
      insideTabs
      scrollable={false}
      header={<Header title="Phrasebook" onMenu={navigation.openDrawer} />}
    >
      <View style={styles.search}>
        <SearchField
          label={hasAccess ? 'Search the phrasebook' : 'Search the alphabet'}
          value={phrasebook.query}
          onChange={phrasebook.setQuery}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.sections}
        contentContainerStyle={styles.sectionsContent}
      >
        <ChoiceGroup
          label="Section"
          choices={sections.map(({ id, title, isLocked }) => ({
            value: id,
            label: title,
            icon: isLocked ? Lock : undefined,
          }))}
          value={section?.id}
          onChange={phrasebook.selectSection}
        />
      </ScrollView>
      <EntryList
        // A new list starts at the top.
        key={`${section?.id}:${phrasebook.appliedQuery}`}
        entries={phrasebook.entries}
        header={renderListHeader(phrasebook)}
        footer={renderListFooter(phrasebook)}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: Metrics.gutter, paddingTop: 12 },
  sections: { flexGrow: 0, flexShrink: 0 },
  sectionsContent: {
    paddingHorizontal: Metrics.gutter,
    paddingTop: 10,
    paddingBottom: 8,
  },
});

export default PhrasebookScreen;
