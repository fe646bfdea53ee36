import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { AircraftSymbol } from '../../src/components/Radar/AircraftSymbol';
import { SvgLayer } from '../../src/components/Radar/SvgLayer';
import { pressButton } from '../app/renderApp';
import {
  advanceFrame,
  advanceTime,
  pressTalkButton,
  speakLine,
  speakPartialLine,
} from '../fakes/talkButton';
import {
  CESSNA_ON_FINAL,
  LANDING_CLEARANCE,
  getRemainingTime,
  getStrip,
  startShift,
} from './startShift';

const PIPER = { callsign: 'N935TL', type: 'PA28' };
const TWO_AIRCRAFT = {
  openingTraffic: [
    CESSNA_ON_FINAL,
    { ...PIPER, state: 'pattern_downwind', runway: '27R' },
  ],
};

jest.useFakeTimers();

describe('the radio', () => {
  test('shows the partial text and the light, and the shift keeps running', async () => {
    const { voice } = await startShift();

    await pressTalkButton();
    await act(async () => voice.emitPartial('Cessna 472'));
    await advanceTime(2000);

    expect(screen.getByText('Cessna 472…')).toBeOnTheScreen();
    expect(screen.getByText('On air')).toBeOnTheScreen();
    expect(getRemainingTime()).toBe('09:58');
  });

  test('shows the readback once, both before and after the list holds it', async () => {
    const { voice } = await startShift();
    const getReadbacks = () => screen.getAllByText(/^Cleared to land runway/);
    await speakPartialLine(voice, LANDING_CLEARANCE);

    await act(async () => voice.emitFinal(LANDING_CLEARANCE));
    expect(getReadbacks()).toHaveLength(1);

    await advanceFrame();
    expect(getReadbacks()).toHaveLength(1);
  });

  test('a call that was only read ahead gives no clearance', async () => {
    const { voice } = await startShift();
    await speakPartialLine(voice, LANDING_CLEARANCE);
    await advanceFrame();

    await act(async () => voice.emitFinal(`${LANDING_CLEARANCE} disregard`));
    await advanceFrame();

    expect(getStrip('N472CP')).toHaveAccessibleName(/needs clearance/);
  });

  test('the shift loses no time while a verdict is awaited', async () => {
    const { voice } = await startShift();
    await speakPartialLine(voice, LANDING_CLEARANCE);
    await advanceTime(1000);

    await act(async () => voice.emitFinal(LANDING_CLEARANCE));
    await advanceFrame();

    expect(getRemainingTime()).toBe('09:59');
  });

  test('speaks the readback without repeating an interrupted call', async () => {
    const { voice, tts } = await startShift();
    tts.finishesImmediately = false;
    await advanceTime(3000);

    await speakLine(voice, LANDING_CLEARANCE);
    await advanceTime(500);

    expect(tts.spokenTexts).toEqual([
      expect.stringMatching(/^Niner Tower/),
      expect.stringMatching(/^Cleared to land/),
    ]);
  });

  test('the selected strip answers a call with no callsign', async () => {
    const { voice } = await startShift({ config: TWO_AIRCRAFT });
    await advanceTime(3000);

    fireEvent.press(getStrip('N935TL'));
    await speakLine(voice, 'extend downwind');

    expect(getStrip('N935TL')).toHaveAccessibleName(/extended, selected/);
  });
});

describe('the display', () => {
  test('names a conflict on the strips and the radar', async () => {
    const follower = { ...CESSNA_ON_FINAL, ...PIPER, x: 2.6 };
    await startShift({
      config: { openingTraffic: [CESSNA_ON_FINAL, follower] },
    });

    await advanceTime(1000);

    expect(getStrip('N935TL')).toHaveTextContent(/CONFLICT/);
    expect(
      screen.getByLabelText(/^Radar\. N472CP, Conflict, 2 miles east/),
    ).toBeOnTheScreen();
  });

  test('does not render fixed layers again as aircraft move', async () => {
    await startShift();
    const layout = { width: 360, height: 138 };
    for (const scope of screen.getAllByLabelText(/^(Radar|Ground diagram)\./)) {
      fireEvent(scope, 'layout', { nativeEvent: { layout } });
    }
    const getLayerProps = () =>
      screen.UNSAFE_getAllByType(SvgLayer).map(layer => layer.props);
    const getSymbolX = () =>
      screen.UNSAFE_getByType(AircraftSymbol.type).props.x;
    const initialProps = getLayerProps();
    const initialX = getSymbolX();

    await advanceTime(5000);

    expect(getSymbolX()).toBeLessThan(initialX);
    expect(getLayerProps().map(props => initialProps.includes(props))).toEqual([
      true,
      true,
      true,
    ]);
  });

  test('does not render a strip again when another changes', async () => {
    const { voice } = await startShift({ config: TWO_AIRCRAFT });
    const initialProps = getStrip('N935TL').props;

    await speakLine(voice, LANDING_CLEARANCE);
    await advanceTime(2000);

    expect(getStrip('N472CP')).toHaveTextContent(/Cleared to land/);
    expect(getStrip('N935TL').props === initialProps).toBe(true);
  });
});

describe('pausing', () => {
  test('the background pauses the shift until Resume', async () => {
    const { appState } = await startShift();

    act(() => appState.emit('change', 'background'));
    act(() => appState.emit('change', 'active'));
    await advanceTime(5000);
    await pressButton('Resume');
    await advanceTime(1000);

    expect(getRemainingTime()).toBe('09:59');
  });

  test('the screen is kept awake only while the shift runs', async () => {
    const { keepAwake } = await startShift();
    expect(keepAwake.activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled();

    await pressButton('Pause');

    expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('the shift waits while the exit dialog is open', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startShift();
    const [, handleBackPress] = addListener.mock.calls.at(-1);

    await act(async () => handleBackPress());
    await advanceTime(5000);
    await pressButton('Keep going');

    expect(getRemainingTime()).toBe('10:00');
  });

  test('the shift waits while the command guide is open', async () => {
    await startShift();

    await pressButton('What you can say');
    expect(screen.getByText('Extend downwind')).toBeOnTheScreen();
    await advanceTime(5000);
    await pressButton('Back');

    expect(getRemainingTime()).toBe('10:00');
  });

  test('Practice waits for the microphone', async () => {
    await startShift({ permission: 'blocked' });

    await advanceTime(5000);

    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
    expect(getRemainingTime()).toBe('10:00');
  });
});

describe('Learn', () => {
  test('sends the next call by button when there is no microphone', async () => {
    await startShift({ modelStatus: 'unsupported' });
    await pressButton('Use Learn instead');
    await advanceTime(3000);

    await pressButton('Send this call');

    expect(getStrip('N472CP')).toHaveTextContent(/Cleared to land/);
  });

  test('does not change the next call during a transmission', async () => {
    await startShift({ choices: ['Learn'] });

    await pressTalkButton();
    await advanceTime(3000);

    expect(screen.getByText(/^Niner Tower, Cessna 472CP/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing to say yet')).toBeOnTheScreen();
  });
});

describe('completion', () => {
  test('End stores the session with its attempts', async () => {
    const { voice, records } = await startShift();
    await speakLine(voice, LANDING_CLEARANCE);
    await speakLine(voice, 'Cessna 472CP cross runway 27 left');

    await pressButton('End');

    expect(records.getProgress().recentSessions.tower).toMatchObject([
      { status: 'completed', itemCount: 2, correct: 1 },
    ]);
  });

  test('End counts the time for which a verdict was awaited', async () => {
    const { voice, records } = await startShift();
    await speakPartialLine(voice, LANDING_CLEARANCE);
    await advanceTime(700);

    await pressButton('End');

    expect(records.getProgress().recentSessions.tower).toMatchObject([
      { shift: { durationSeconds: 1 } },
    ]);
  });

  test('the summary opens when the time is up', async () => {
    await startShift({ config: { minutes: 0.1 } });

    await advanceTime(6000);

    expect(screen.getByLabelText('Conflicts: 0')).toBeOnTheScreen();
  });
});
