import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ConfirmDialog = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onAnswer,
}) => (
  <Modal
    visible={isOpen}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={title}
    onRequestClose={() => onAnswer(false)}
  >
    <View style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          <Text variant="bodySmall" tone="secondary" centered>
            {message}
          </Text>
        </ScrollView>
        <View style={styles.actions}>
          <Touchable style={styles.action} onPress={() => onAnswer(false)}>
            <Text variant="label" centered>
              {cancelLabel}
            </Text>
          </Touchable>
          <Touchable
            style={[styles.action, styles.divided]}
            onPress={() => onAnswer(true)}
          >
            <Text
              variant="label"
              tone={destructive ? 'danger' : 'accent'}
              centered
            >
              {confirmLabel}
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 32,
    backgroundColor: Palette.surface.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 326,
    maxHeight: '100%',
    borderRadius: Metrics.radius.panel,
    borderWidth: 1,
    borderColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  content: { gap: 8, padding: 20 },
  actions: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: Palette.line.border,
  },
  action: { flex: 1, justifyContent: 'center', minHeight: 52, padding: 8 },
  divided: { borderLeftWidth: 1, borderLeftColor: Palette.line.border },
});
