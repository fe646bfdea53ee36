import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';

const VERTICAL_PADDING = 4;

/** One of `onMenu`, `onBack` and `onClose` sets the leading button. */
export const Header = ({
  title,
  leading,
  onMenu,
  onBack,
  onClose,
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <View
        style={[styles.header, { paddingTop: insets.top + VERTICAL_PADDING }]}
      >
        {onMenu && (
          <IconButton
            icon={Menu}
            label="Open menu"
            onPress={() => onMenu()}
            style={styles.button}
          />
        )}
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            onPress={() => onBack()}
            style={styles.button}
          />
        )}
        {onClose && (
          <IconButton
            icon={X}
            label="Close"
            onPress={() => onClose()}
            style={styles.button}
          />
        )}
        {leading}
        <View style={styles.title}>
          {title && (
            <Text role="heading" variant="title" numberOfLines={1}>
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
    minHeight: 52,
    paddingHorizontal: Metrics.gutter,
    paddingBottom: VERTICAL_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  button: { marginLeft: -11, marginRight: -4 },
  title: { flex: 1 },
});
