import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { useSharedSelection } from '@/components/editor/useSharedSelection';

function renderSelection(selectValue) {
  const store = createStore(() => ({ count: 1 }));
  const hook = renderHook(selector => useSharedSelection(store, selector), {
    initialProps: selectValue,
  });
  return { store, ...hook };
}

test('computes the value once on mount', () => {
  const selectCount = jest.fn(state => state.count);

  expect(renderSelection(selectCount).result.current.get()).toBe(1);
  expect(selectCount).toHaveBeenCalledTimes(1);
});

test('follows the store and the selector', () => {
  const { store, result, rerender } = renderSelection(state => state.count);

  store.setState({ count: 2 });
  expect(result.current.get()).toBe(2);

  rerender(state => -state.count);
  expect(result.current.get()).toBe(-2);
});
