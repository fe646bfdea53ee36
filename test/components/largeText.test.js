import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MaxFontScaleContext } from '../../src/components/common/Text';
import { LabelTiles } from '../../src/components/Drill/ElementTiles';
import { StripList } from '../../src/components/Tower/StripList';
import { Metrics } from '../../src/theme/Metrics';

jest.useFakeTimers();

const ELEMENTS = [
  { label: 'Clock', expected: 'two', heard: 'two', correct: true },
  { label: 'Type', expected: 'Piper', heard: '', correct: false },
];

const AIRCRAFT_VIEW = {
  callsign: 'N472CP',
  type: 'C172',
  runway: '27L',
  status: 'traffic',
  description: 'Final · needs clearance',
};

const renderInWindow = (element, window) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...window } });
  render(
    <MaxFontScaleContext value={Metrics.fixedLayoutFontScale}>
      {element}
    </MaxFontScaleContext>,
  );
};

test.each([
  [640, 1, ['Clock: correct', 'Type: missing, say Piper']],
  [844, 2, ['Clock: correct', 'Type: missing, say Piper']],
  [640, 2, ['Type: missing, say Piper']],
])(
  'at height %d and font scale %d, a result lists %j',
  (height, fontScale, expectedLabels) => {
    renderInWindow(<LabelTiles elements={ELEMENTS} />, { height, fontScale });

    const tiles = screen.getAllByRole('img');
    expect(tiles.map(tile => tile.props['aria-label'])).toEqual(expectedLabels);
  },
);

test.each([
  [360, 1],
  [432, 1.2],
  [820, 1.3],
])(
  'at width %d, a strip’s status grows by at most %d',
  (width, expectedScale) => {
    renderInWindow(<StripList aircraftViews={[AIRCRAFT_VIEW]} />, {
      width,
      fontScale: 2,
    });

    expect(screen.getByText(AIRCRAFT_VIEW.description)).toHaveProp(
      'maxFontSizeMultiplier',
      expectedScale,
    );
  },
);
