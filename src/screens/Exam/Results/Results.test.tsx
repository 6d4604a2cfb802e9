import { screen } from '@testing-library/react-native';
import { openResults, pressButton } from '../../../../test/screens';

it('shows raw and scaled scores against the benchmark', async () => {
  await openResults([26], { subject: 'math' });

  expect(
    await screen.findByLabelText(/^Math 18, 26 of 60 correct.*below the college benchmark of 22$/),
  ).toBeOnTheScreen();
});

it('shows no composite for a subject test', async () => {
  await openResults([26], { subject: 'math' });
  await screen.findByRole('heading', { name: 'Math 18' });

  expect(screen.queryByText(/composite/i)).not.toBeOnTheScreen();
});

it('names the sections of an Enhanced composite', async () => {
  await openResults([50, 45, 36, 0], { formId: 'enhanced-1' });

  expect(await screen.findByRole('heading', { name: 'Enhanced composite 36' })).toBeOnTheScreen();
  expect(screen.getByText(/^The composite averages English, Math and Reading\./)).toBeOnTheScreen();
});

it('opens the drill of a listed concept', async () => {
  await openResults([0], { subject: 'science' });
  await pressButton(/Science · 0 of/);

  expect(await screen.findByRole('button', { name: 'Check answer' })).toBeOnTheScreen();
});
