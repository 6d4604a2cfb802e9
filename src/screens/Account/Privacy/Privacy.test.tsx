import { screen } from '@testing-library/react-native';
import { launchAsGuest, pressButton } from '../../../../test/screens';

beforeEach(async () => {
  await launchAsGuest();
  await pressButton('Settings');
  await pressButton('Privacy policy');
});

it.each(['On your device', 'In your backup', 'Crash reports', 'Deleting your data'])(
  'shows the section "%s"',
  title => {
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

it('returns to Settings', async () => {
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
