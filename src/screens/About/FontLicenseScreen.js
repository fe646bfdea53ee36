import fontLicense from '../../assets/fontLicense.json';
import { Header } from '../../components/common/Header';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';

const FontLicenseScreen = ({ navigation }) => (
  <Page header={<Header title="Font licence" onBack={navigation.goBack} />}>
    <Section title={fontLicense.name}>
      {fontLicense.paragraphs.map(paragraph => (
        <Text key={paragraph} variant="bodySmall" tone="secondary">
          {paragraph}
        </Text>
      ))}
    </Section>
  </Page>
);

export default FontLicenseScreen;
