import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  api,
  hasErrorCode,
  OUTCOME_POLL_INTERVAL_MS,
  type QueryParameters,
  type Schemas,
  useIsOnline,
  usePagedQuery,
} from '@/shared/api';

export type SupportTerms = Schemas['SupportTermsResponse'];
export type SupportQuote = Schemas['SupportQuoteResponse'];
export type SupportRequest = Schemas['SupportRequestResponse'];
export type SupportRequestDetail = Schemas['SupportRequestDetailResponse'];
export type SupportRepayment = Schemas['SupportRepaymentResponse'];
export type SupportInstallment = Schemas['SupportInstallmentResponse'];
export type SupportShare = Schemas['SupportShareResponse'];
export type SupportReturn = Schemas['SupportReturnResponse'];
export type SupportPortfolio = Schemas['SupportPortfolioResponse'];
export type RequestFilter = Omit<NonNullable<QueryParameters<'get', '/support/requests'>>, 'cursor' | 'limit'>;

const NOT_PERSISTED = { isPersisted: false };

export function useSupportTerms() {
  return useQuery({ queryKey: ['support', 'terms'], queryFn: () => api.get('/support/terms') });
}

/** Keeps the previous quote on screen while the next one loads. */
export function useSupportQuote(query: { amountCents: number; installmentCount: number }, isEnabled = true) {
  return useQuery({
    queryKey: ['support', 'quote', query],
    queryFn: () => api.get('/support/quote', { query }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    meta: NOT_PERSISTED,
  });
}

export function useOpenRequests(filter: RequestFilter) {
  return usePagedQuery({
    queryKey: ['support', 'open-requests', filter],
    fetchPage: (cursor) => api.get('/support/requests', { query: { ...filter, cursor } }),
  });
}

export function useOwnRequests() {
  return usePagedQuery({
    queryKey: ['support', 'own-requests'],
    fetchPage: (cursor) => api.get('/support/own-requests', { query: { cursor } }),
  });
}

/** Polls while the request is open and on screen. One that closed without the user returns 404 and keeps its data. */
export function useSupportRequest(requestId: string) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['support', 'request', requestId],
    queryFn: () => api.get('/support/requests/{request_id}', { path: { request_id: requestId } }),
    refetchInterval: ({ state: { data, error } }) => {
      const isOpen = data?.request.status === 'open' && !hasErrorCode(error, 'support_request_unavailable');
      return isOpen && isOnline && isFocused && OUTCOME_POLL_INTERVAL_MS;
    },
  });
}

export function fetchShareQuote(requestId: string, amountCents: number): Promise<SupportReturn> {
  return api.get('/support/requests/{request_id}/share-quote', {
    path: { request_id: requestId },
    query: { amountCents },
  });
}

export function useShareQuote(requestId: string, amountCents: number) {
  return useQuery({
    queryKey: ['support', 'share-quote', requestId, amountCents],
    queryFn: () => fetchShareQuote(requestId, amountCents),
    meta: NOT_PERSISTED,
  });
}

export function usePortfolio() {
  return useQuery({ queryKey: ['support', 'portfolio'], queryFn: () => api.get('/support/portfolio') });
}

export function useShares() {
  return usePagedQuery({
    queryKey: ['support', 'shares'],
    fetchPage: (cursor) => api.get('/support/shares', { query: { cursor } }),
  });
}

export function useShare(shareId: string) {
  return useQuery({
    queryKey: ['support', 'share', shareId],
    queryFn: () => api.get('/support/shares/{share_id}', { path: { share_id: shareId } }),
  });
}
