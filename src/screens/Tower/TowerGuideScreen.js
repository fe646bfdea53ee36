import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Tip } from '../../components/common/Tip';
import { CommandList } from '../../components/Tower/CommandList';
import { RadarLegend } from '../../components/Tower/RadarLegend';

const TowerGuideScreen = ({ navigation, route }) => (
  <Page header={<Header title="What you can say" onBack={navigation.goBack} />}>
    <Tip>
      Say the callsign, then the instruction. Clear each arrival to land, taxi
      it to parking, and hand it to ground. A hand-off earns 10 points, and a
      conflict costs 10.
    </Tip>
    <CommandList scenarioId={route.params.scenarioId} />
    <RadarLegend />
  </Page>
);

export default TowerGuideScreen;
