import { Appearance } from 'react-native';
import { setNativeAppearance } from './appearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it('overrides the color scheme for the dark appearance', () => {
  setNativeAppearance('dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('removes the override for the system appearance', () => {
  setNativeAppearance('system');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
