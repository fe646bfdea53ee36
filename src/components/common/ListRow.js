import { StyleSheet, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useHasLargeText } from '../../hooks/useTextScale';
import { Icon } from './Icon';
import { IconWell } from './IconWell';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * With `onPress` the row is a button and `trailing` defaults to a chevron.
 * Large text takes the width of the decorative `icon`.
 */
export const ListRow = ({ icon, tone, title, hint, trailing, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  const hasLargeText = useHasLargeText();
  return (
    <Container style={styles.row} {...props}>
      {icon && !hasLargeText && <IconWell icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {hint && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      {trailing ??
        (props.onPress && <Icon icon={ChevronRight} tone="secondary" />)}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
});
