import { screen } from '@testing-library/react-native';
import { openResults, pressButton, selectOption } from '../../../../test/screens';

describe('a Reading test with one blank', () => {
  beforeEach(async () => {
    await openResults([39], { subject: 'reading' });
    await pressButton('Review answers');
  });

  it('filters to the wrong answers', async () => {
    await selectOption(/^Wrong/);

    expect(screen.getAllByText(/^Reading \d+$/).map(title => title.props.children)).toEqual([
      'Reading 40',
    ]);
  });

  it('explains an empty filter', async () => {
    await selectOption(/^Flagged/);

    expect(screen.getByRole('heading', { name: 'No flagged questions' })).toBeOnTheScreen();
  });

  it('expands a question to its answer and explanation', async () => {
    await selectOption(/^Wrong/);
    await pressButton(/Reading 40/);

    expect(screen.getByText('Correct answer')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'How to solve it' })).toBeOnTheScreen();
  });

  it('opens the passage of a question', async () => {
    await selectOption(/^Wrong/);
    await pressButton(/Reading 40/);
    await pressButton('Show passage');

    expect(screen.getByTestId('passage')).toBeOnTheScreen();
  });
});

it('marks unscored questions', async () => {
  await openResults([0], { formId: 'enhanced-3', subject: 'reading' });
  await pressButton('Review answers');

  expect(await screen.findAllByText(/Unscored/)).toHaveLength(9);
});
