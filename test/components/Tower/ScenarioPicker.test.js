import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScenarioPicker } from '../../../src/components/Tower/ScenarioPicker';

const renderPicker = (scenarioId, onChange) =>
  render(
    <ScenarioPicker
      scenarioId={scenarioId}
      passedLessons={['first_landing']}
      onChange={onChange}
    />,
  );

test('Lessons selects the first lesson that is not passed', () => {
  const handleChange = jest.fn();
  renderPicker('arrivals', handleChange);

  fireEvent.press(screen.getByRole('radio', { name: 'Lessons' }));

  expect(handleChange).toHaveBeenCalledWith('crossing');
});

test('only a passed lesson is marked', () => {
  renderPicker('crossing');

  expect(screen.getByRole('radio', { name: /Passed/ })).toHaveTextContent(
    /First landing/,
  );
});

test('the evaluation shows its rubric as unofficial', () => {
  renderPicker('evaluation');

  expect(screen.getByText('Unofficial, out of 100')).toBeOnTheScreen();
});
