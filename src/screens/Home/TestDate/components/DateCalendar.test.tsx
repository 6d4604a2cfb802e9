import { render, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../test/screens';
import { DateCalendar } from './DateCalendar';

beforeEach(() => {
  render(<DateCalendar selectedDate="2040-12-01" onSelect={() => {}} />);
});

it('opens at the month of the selected date', () => {
  expect(screen.getByRole('heading', { name: 'December 2040' })).toBeOnTheScreen();
});

it('moves to the next month', async () => {
  await pressButton('Next month');

  expect(screen.getByRole('heading', { name: 'January 2041' })).toBeOnTheScreen();
});

it('moves to the previous month', async () => {
  await pressButton('Previous month');

  expect(screen.getByRole('heading', { name: 'November 2040' })).toBeOnTheScreen();
});
