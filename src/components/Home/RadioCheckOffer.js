import { StyleSheet, View } from 'react-native';
import Radio from 'lucide-react-native/icons/radio';
import X from 'lucide-react-native/icons/x';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export const RadioCheckOffer = ({ onAccept, onDismiss }) => (
  <Card selected style={styles.card}>
    <View style={styles.row}>
      <ListRow
        icon={Radio}
        title="Try a radio check"
        hint="See what your phone hears"
        trailing={false}
        onPress={onAccept}
      />
    </View>
    <IconButton
      icon={X}
      tone="secondary"
      label="Skip the radio check"
      onPress={onDismiss}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 2,
  },
  row: { flex: 1 },
});
