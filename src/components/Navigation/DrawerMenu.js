import { StyleSheet, View } from 'react-native';
import { DrawerContentScrollView } from '@react-navigation/drawer';
import Lock from 'lucide-react-native/icons/lock';
import { MODES } from '../../constants/modes';
import { useModeNavigation } from '../../hooks/useModeNavigation';
import { Metrics } from '../../theme/Metrics';
import { BrandMark } from '../common/BrandMark';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { AccessCard } from '../Paywall/AccessCard';
import { ModeList } from './ModeList';

export const DrawerMenu = ({ onClose }) => {
  const { isModeLocked, openMode, openPaywall } = useModeNavigation();

  const handleAccessPress = () => {
    onClose();
    openPaywall();
  };

  const getRowProps = mode => ({
    'aria-label': `${isModeLocked(mode) ? 'Unlock' : 'Open'} ${
      MODES[mode].title
    }`,
    trailing: isModeLocked(mode) && (
      <Icon icon={Lock} size={16} tone="secondary" />
    ),
    onPress: () => {
      onClose();
      openMode(mode);
    },
  });

  return (
    <DrawerContentScrollView contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <BrandMark size={42} />
        <View style={styles.name}>
          <Text variant="title">Niner</Text>
          <Text variant="caption" tone="secondary">
            Air Traffic Control Trainer
          </Text>
        </View>
      </View>
      <AccessCard onPress={handleAccessPress} />
      <Section title="Training" compact>
        <ModeList getRowProps={getRowProps} />
      </Section>
      <Text variant="caption" tone="secondary" centered style={styles.footer}>
        Your voice stays on this phone.
      </Text>
    </DrawerContentScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: Metrics.gutter },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 4 },
  name: { flex: 1 },
  footer: { marginTop: 'auto' },
});
