import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Icon } from '../common/Icon';
import { MaxFontScaleContext, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const TabBar = ({ tabs, selectedIndex, onSelect }) => {
  const insets = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {tabs.map(({ name, icon }, index) => {
          const isSelected = index === selectedIndex;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.capsule, isSelected && styles.selected]}>
                <Icon icon={icon} size={20} tone={tone} />
              </View>
              <Text variant="tab" tone={tone} numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Palette.line.border,
    backgroundColor: Palette.surface.page,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    maxWidth: 160,
    minHeight: 58,
  },
  capsule: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
  },
  selected: { backgroundColor: Palette.accent.strong },
});
