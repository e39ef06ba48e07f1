import { InfiniteQueryObserver } from '@tanstack/react-query';

import { queryClient } from '../query-client';

const QUERY_KEY = ['transactions', 'list'];
const FIVE_PAGES = { pages: ['a', 'b', 'c', 'd', 'e'], pageParams: [0, 1, 2, 3, 4] };

function observeList() {
  const options = { queryKey: QUERY_KEY, initialData: FIVE_PAGES, enabled: false };
  const observer = new InfiniteQueryObserver(queryClient, {
    ...options,
    initialPageParam: 0,
    getNextPageParam: () => 5,
  });
  return observer.subscribe(jest.fn());
}

it('keeps only the first three pages of a list that is no longer shown', () => {
  const unsubscribe = observeList();

  unsubscribe();

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ pages: ['a', 'b', 'c'], pageParams: [0, 1, 2] });
});

it('keeps every page while another screen shows the list', () => {
  observeList();
  const unsubscribe = observeList();

  unsubscribe();

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(FIVE_PAGES);
});
