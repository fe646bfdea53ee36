import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Palette } from '../../theme/Palette';
import { Card } from './Card';

/** A Card that draws a divider between its children. */
export const ListCard = ({ children, ...props }) => (
  <Card style={styles.card} {...props}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divided}>
        {child}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Palette.line.border,
  },
});
