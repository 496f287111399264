import { fireEvent, render, screen } from '@testing-library/react-native';

import { CollapsibleNotes } from './CollapsibleNotes';

const LONG_NOTES = 'a'.repeat(501);

test('shows notes of 500 characters without a button', () => {
  render(<CollapsibleNotes notes={'a'.repeat(500)} />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('limits longer notes to 8 lines', () => {
  render(<CollapsibleNotes notes={LONG_NOTES} />);

  expect(screen.getByText(LONG_NOTES)).toHaveProp('numberOfLines', 8);
});

test('removes the limit after "Read more"', () => {
  render(<CollapsibleNotes notes={LONG_NOTES} />);

  fireEvent.press(screen.getByRole('button', { name: 'Read more' }));

  expect(screen.getByText(LONG_NOTES).props.numberOfLines).toBeUndefined();
});
