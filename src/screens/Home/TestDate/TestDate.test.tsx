import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { launchAsGuest, pressButton } from '../../../../test/screens';

beforeEach(async () => {
  await launchAsGuest();
  await pressButton('Add your test date');
  await pressButton(dayjs().format('dddd, MMMM D, YYYY'));
  await pressButton('Save date');
});

it('shows the saved date on Home', async () => {
  expect(await screen.findByText('Test day is today')).toBeOnTheScreen();
});

it('removes the date', async () => {
  await pressButton(/Test day is today/);
  await pressButton('Remove');

  expect(await screen.findByText('Add your test date')).toBeOnTheScreen();
});
