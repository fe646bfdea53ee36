import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({ icon, label, tone, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon icon={icon} size={22} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
