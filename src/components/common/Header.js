import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';

const MIN_HEIGHT = 52;
const VERTICAL_PADDING = 4;

const getLeadingButton = ({ onMenu, onBack, onClose }) =>
  [
    { icon: Menu, label: 'Open menu', onPress: onMenu },
    { icon: ArrowLeft, label: 'Back', onPress: onBack },
    { icon: X, label: 'Close', onPress: onClose },
  ].find(button => button.onPress);

/** One of `onMenu`, `onBack` and `onClose` sets the leading button. */
export const Header = ({ title, leading, children, ...handlers }) => {
  const insets = useSafeAreaInsets();
  const button = getLeadingButton(handlers);
  const safeArea = {
    minHeight: insets.top + MIN_HEIGHT,
    paddingTop: insets.top + VERTICAL_PADDING,
  };
  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <View style={[styles.header, safeArea]}>
        {button && (
          <IconButton
            icon={button.icon}
            label={button.label}
            onPress={() => button.onPress()}
            style={styles.button}
          />
        )}
        {leading}
        <View style={styles.title}>
          {title && (
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {children}
      </View>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: Metrics.gutter,
    paddingBottom: VERTICAL_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  button: { marginLeft: -11, marginRight: -4 },
  title: { flex: 1 },
});
