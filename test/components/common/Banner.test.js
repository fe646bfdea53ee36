import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { Banner } from '../../../src/components/common/Banner';
import { MaxFontScaleContext } from '../../../src/components/common/Text';

const NOTICE = {
  title: 'Microphone is off',
  message: 'Allow it to talk.',
  action: { label: 'Open settings', onPress: () => {} },
};

test('a screen reader hears the title and the message', () => {
  render(<Banner {...NOTICE} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Microphone is off. Allow it to talk.',
  );
});

test.each([
  [1, 2, 'row'],
  [2, 1.3, 'row'],
  [2, 2, 'column'],
])(
  'at font scale %d with a maximum of %d, the text and the action form a %s',
  (fontScale, maxFontScale, expectedDirection) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(
      <MaxFontScaleContext value={maxFontScale}>
        <Banner {...NOTICE} />
      </MaxFontScaleContext>,
    );

    const style = StyleSheet.flatten(screen.root.props.style);
    expect(style.flexDirection ?? 'column').toBe(expectedDirection);
  },
);
