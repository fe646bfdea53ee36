import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { MaxFontScaleContext, Text } from '../../components/common/Text';
import { EntryList } from '../../components/Phrasebook/EntryList';
import { ListNotice } from '../../components/Phrasebook/ListNotice';
import { PatternDiagram } from '../../components/Phrasebook/PatternDiagram';
import { SearchField } from '../../components/Phrasebook/SearchField';
import { SectionPicker } from '../../components/Phrasebook/SectionPicker';
import { usePhrasebook } from '../../hooks/usePhrasebook';
import { Metrics } from '../../theme/Metrics';
import { formatCount } from '../../utils/format';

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

const PhrasebookScreen = ({ navigation }) => {
  const phrasebook = usePhrasebook();
  const { hasAccess, sections, section, entries } = phrasebook;
  return (
    <Page
      insideTabs
      scrollable={false}
      header={<Header title="Phrasebook" onMenu={navigation.openDrawer} />}
    >
      <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
        <View style={styles.search}>
          <SearchField
            label={hasAccess ? 'Search the phrasebook' : 'Search the alphabet'}
            value={phrasebook.query}
            onChange={phrasebook.setQuery}
          />
        </View>
        <SectionPicker
          sections={sections}
          sectionId={section?.id}
          onChange={phrasebook.selectSection}
        />
      </MaxFontScaleContext>
      <EntryList
        // A new list starts at the top.
        key={`${section?.id}:${phrasebook.appliedQuery}`}
        entries={entries}
        header={renderListHeader(phrasebook)}
        footer={
          <ListNotice
            hasAccess={hasAccess}
            section={section}
            hasEntries={entries.length > 0}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: Metrics.gutter, paddingTop: 12 },
});

export default PhrasebookScreen;
