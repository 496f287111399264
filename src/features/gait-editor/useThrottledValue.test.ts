import { act, renderHook } from '@testing-library/react-native';

import { useThrottledValue } from './useThrottledValue';

beforeEach(() => jest.useFakeTimers());

function renderThrottledValue() {
  return renderHook(({ value, intervalMs }) => useThrottledValue(value, intervalMs), {
    initialProps: { value: 0, intervalMs: 100 },
  });
}

test('publishes one value per interval while the input keeps changing', () => {
  const { result, rerender } = renderThrottledValue();
  const publishedValues = new Set();

  for (let value = 1; value <= 25; value++) {
    rerender({ value, intervalMs: 100 });
    act(() => jest.advanceTimersByTime(10));
    publishedValues.add(result.current);
  }

  expect([...publishedValues]).toEqual([0, 10, 20]);
});

test('publishes a pending value at once when the interval becomes 0', () => {
  const { result, rerender } = renderThrottledValue();
  rerender({ value: 1, intervalMs: 100 });

  rerender({ value: 1, intervalMs: 0 });

  expect(result.current).toBe(1);
});
