import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppText } from '../atoms/AppText';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');
let isBroken: boolean;

function Child() {
  if (isBroken) {
    throw renderError;
  }
  return <AppText>Recovered</AppText>;
}

function renderBrokenChild() {
  const onError = jest.fn();
  isBroken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return onError;
}

it('reports a render error', () => {
  expect(renderBrokenChild()).toHaveBeenCalledWith(renderError);
});

it('renders its children again on retry', () => {
  renderBrokenChild();
  isBroken = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
