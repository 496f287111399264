import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

function Host({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetHost>
        <Text>Screen</Text>
        {children}
      </SheetHost>
    </SafeAreaInsetsContext>
  );
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen from screen readers while open', () => {
  render(<Sheet isOpen title="Horse" />, { wrapper: Host });

  expect(screen.queryByText('Screen')).toBeNull();
});

test('exposes the screen again after closing', () => {
  render(<Sheet isOpen title="Horse" />, { wrapper: Host });

  screen.rerender(<Sheet isOpen={false} title="Horse" />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('renders updated props while open', () => {
  render(<Sheet isOpen title="Horse" />, { wrapper: Host });

  screen.rerender(<Sheet isOpen title="Instructor" />);

  expect(screen.getByRole('heading', { name: 'Instructor' })).toBeOnTheScreen();
});

test('exposes only the top sheet of two', () => {
  render(
    <>
      <Sheet isOpen title="Horse" />
      <Sheet isOpen title="Discard changes?" />
    </>,
    { wrapper: Host },
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Discard changes?');
});

test('consumes the Android back button to close', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isOpen title="Horse" onClose={onClose} />, { wrapper: Host });
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isConsumed = handleBackPress();

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
