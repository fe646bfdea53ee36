import { act, fireEvent, screen } from '@testing-library/react-native';
import { StorageBanner } from '../../src/components/Progress/StorageBanner';
import {
  ProgressProvider,
  useProgress,
} from '../../src/context/ProgressContext';
import { renderWithServices } from '../fakes/renderWithServices';
import { advanceTime } from '../fakes/talkButton';
import {
  readStoredList,
  recordAnswers,
} from '../services/records/recordsFixture';

const ProgressConsumer = ({ onRender }) => {
  onRender(useProgress());
  return null;
};

const renderProgress = async () => {
  const onRender = jest.fn();
  const fakes = await renderWithServices(
    <ProgressProvider>
      <ProgressConsumer onRender={onRender} />
      <StorageBanner />
    </ProgressProvider>,
  );
  onRender.mockClear();
  return { ...fakes, records: fakes.services.records, onRender };
};

const renderAfterFailedSave = async () => {
  const fakes = await renderProgress();
  fakes.storage.faults.isDiskFull = true;
  await act(async () => recordAnswers(fakes.records, [true]));
  fakes.storage.faults.isDiskFull = false;
  return fakes;
};

test('answers do not re-render a consumer', async () => {
  const { records, onRender } = await renderProgress();
  await act(async () => recordAnswers(records, [true, false]));

  expect(onRender).not.toHaveBeenCalled();
});

test.each(['completeSession', 'abandonSession'])(
  '%s renders a consumer once with the answers',
  async action => {
    const { records, onRender } = await renderProgress();
    await act(async () => records[action](recordAnswers(records, [true])));

    expect(onRender.mock.calls).toMatchObject([
      [{ currentRuns: { alphabet: 1 } }],
    ]);
  },
);

test('the banner of a failed save disappears after a successful retry', async () => {
  await renderAfterFailedSave();
  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(0);
  expect(screen.queryByText('Couldn’t save')).toBeNull();
});

test('a return to the foreground retries a failed save', async () => {
  const { appState, storage } = await renderAfterFailedSave();
  await act(async () => appState.emit('change', 'active'));

  expect(readStoredList(storage, '@attempts')).toHaveLength(1);
});
