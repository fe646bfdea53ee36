import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import fontLicense from '../../assets/fontLicense.json';
import { BrandMark } from '../../components/common/BrandMark';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { ROUTES } from '../../constants/routes';

const STATEMENTS = [
  {
    title: 'A study aid',
    text: 'Niner is a study aid. It is not FAA-approved, and is not for use in flight or for controlling real traffic. Its wording follows FAA Order JO 7110.65 and the Aeronautical Information Manual; the current editions and your instructor come first.',
  },
  {
    title: 'Privacy',
    text: 'Speech is recognised on this phone. No audio is recorded or sent. Your progress is kept here as text, and Niner collects no identifiers, usage data or diagnostics.',
  },
];

const AboutScreen = ({ navigation }) => (
  <Page header={<Header title="About" onBack={navigation.goBack} />}>
    <View style={styles.identity}>
      <BrandMark size={64} />
      <Text variant="title" centered>
        Niner: Air Traffic Control Trainer
      </Text>
      <Text variant="mono" tone="secondary">
        {`Version ${version}`}
      </Text>
    </View>
    {STATEMENTS.map(({ title, text }) => (
      <Section key={title} title={title} compact>
        <Card>
          <Text variant="bodySmall">{text}</Text>
        </Card>
      </Section>
    ))}
    <Section title="Font licences" compact>
      <ListCard>
        {fontLicense.fonts.map(({ family, copyright }) => (
          <ListRow
            key={family}
            title={family}
            hint={`${copyright}. ${fontLicense.name}.`}
          />
        ))}
        <ListRow
          title="Read the licence"
          onPress={() => navigation.navigate(ROUTES.FontLicense)}
        />
      </ListCard>
    </Section>
  </Page>
);

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 8, paddingVertical: 8 },
});

export default AboutScreen;
