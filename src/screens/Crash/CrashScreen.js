import { StyleSheet } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';

const CrashScreen = ({ resetErrorBoundary }) => (
  <Page contentStyle={styles.content}>
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title="Something went wrong"
      message="This screen had to close. Your saved progress is safe."
      action={{ label: 'Back to Home', onPress: () => resetErrorBoundary() }}
    />
  </Page>
);

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

export default CrashScreen;
