import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Header } from '../../../src/components/common/Header';

test('a header keeps its height below the status bar', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <Header title="Callsigns" />
    </SafeAreaInsetsContext>,
  );

  expect(screen.root).toHaveStyle({ minHeight: 59 + 52 });
});
