import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';

/**
 * Screen layout: `header`, content, then a pinned `footer`. With
 * `scrollable={false}` the content fills the remaining height without padding.
 * A tab screen sets `insideTabs`, since the tab bar covers the bottom inset.
 * A change of `contentKey` returns the scroll position to the top.
 */
export const Page = ({
  header,
  footer,
  scrollable = true,
  insideTabs = false,
  contentKey,
  contentStyle,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: insideTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.page, safeAreaPadding]}>
      {header}
      {scrollable ? (
        <ScrollView
          key={contentKey}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.padded, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixed, contentStyle]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={scrollable && styles.divided}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Palette.surface.page },
  column: {
    width: '100%',
    maxWidth: Metrics.maxContentWidth,
    alignSelf: 'center',
  },
  padded: { flexGrow: 1, gap: Metrics.gutter, padding: Metrics.gutter },
  fixed: { flex: 1 },
  divided: {
    paddingTop: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Palette.line.border,
  },
  footer: {
    gap: 10,
    paddingHorizontal: Metrics.gutter,
    paddingTop: 8,
    paddingBottom: 12,
  },
});
