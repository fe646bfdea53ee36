import { ActivityIndicator, StyleSheet, View } from 'react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Palette } from '../../theme/Palette';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';

const ProductCard = ({ product, pendingId, onPurchase }) => {
  const isLifetime = product.kind === 'lifetime';
  return (
    <Card selected={isLifetime} style={styles.card}>
      <View accessible style={styles.description}>
        <View style={styles.titleRow}>
          <Text variant="heading">{product.title}</Text>
          <Text variant="title">{product.price}</Text>
        </View>
        <Text variant="caption" tone="secondary">
          {isLifetime
            ? 'Pay once, keep it for good'
            : `Renews every ${product.period} until you cancel`}
        </Text>
      </View>
      <Button
        label={isLifetime ? 'Buy lifetime access' : 'Subscribe'}
        variant={isLifetime ? 'filled' : 'outline'}
        loading={pendingId === product.id}
        disabled={pendingId !== null}
        onPress={() => onPurchase(product.id)}
      />
    </Card>
  );
};

/** `catalog` is the result of loadProducts, or null while it loads. */
export const ProductList = ({
  catalog,
  ownedId,
  pendingId,
  onPurchase,
  onRetry,
}) => {
  if (!catalog) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-hidden color={Palette.accent.base} />
        <Text variant="bodySmall" tone="secondary">
          Contacting the store…
        </Text>
      </Card>
    );
  }
  if (!catalog.success) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title="Store unavailable, try later"
        message="Anything you have already bought keeps working."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return catalog.data
    .filter(product => product.id !== ownedId)
    .map(product => (
      <ProductCard
        key={product.id}
        product={product}
        pendingId={pendingId}
        onPurchase={onPurchase}
      />
    ));
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  description: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: 180,
  },
});
