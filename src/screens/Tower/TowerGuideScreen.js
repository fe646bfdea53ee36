import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { getCommandIds } from '../../atc/tower/commands';
import { createPhraseArticle } from '../../atc/phrasebook/phraseArticle';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Tip } from '../../components/common/Tip';
import { EntryList } from '../../components/Phrasebook/EntryList';
import { RadarLegend } from '../../components/Tower/RadarLegend';

const createCommandEntry = phrase => {
  const article = createPhraseArticle(phrase);
  const [controllerExample] = article.examples;
  return { ...article, examples: [controllerExample] };
};

const TowerGuideScreen = ({ navigation, route }) => {
  const { scenarioId } = route.params;
  const entries = useMemo(
    () => getCommandIds(scenarioId).map(createCommandEntry),
    [scenarioId],
  );
  return (
    <Page
      scrollable={false}
      header={<Header title="What you can say" onBack={navigation.goBack} />}
    >
      <EntryList
        entries={entries}
        header={
          <Tip style={styles.tip}>
            Say the callsign, then one or more of these. Each aircraft that you
            hand off earns 10 points, and each conflict costs 10. Keep arrivals
            to one runway a mile apart: that is Niner’s rule, and the FAA’s is
            3,000 ft.
          </Tip>
        }
        footer={<RadarLegend />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  tip: { marginTop: 10 },
});

export default TowerGuideScreen;
