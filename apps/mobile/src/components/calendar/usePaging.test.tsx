import { act, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { Text } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { usePaging, type Paging } from './usePaging';

const isCarrying = makeMutable(false);

function swipeLeft({ swipe: { handlers } }: Paging) {
  handlers.onBegin({ absoluteX: 330 });
  handlers.onStart({});
  handlers.onEnd({ absoluteX: 70, translationX: -240, velocityX: 0 }, true);
}

function Pages({ onDrawn }: { onDrawn: (paging: Paging) => void }) {
  const [page, onPage] = useState(0);
  const paging = usePaging({ page, onPage, onRelease() {}, isCarrying });
  useLayoutEffect(() => onDrawn(paging));
  return <Text>Page {page}</Text>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a swipe that ends while the last turn is being drawn still counts', async () => {
  const swipedFrom = new Set();
  render(
    <Pages
      onDrawn={(paging) => {
        if (paging.page < 2 && !swipedFrom.has(paging.page)) swipeLeft(paging);
        swipedFrom.add(paging.page);
      }}
    />,
  );
  for (let slide = 0; slide < 2; slide++) await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByText('Page 2')).toBeOnTheScreen();
});
