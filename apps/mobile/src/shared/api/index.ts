export { api } from './api';
export { ApiError, getErrorMessage, hasErrorCode, toApiError } from './errors';
export { invalidateTopics, OUTCOME_POLL_INTERVAL_MS, queryClient, type Topic, useIsOnline } from './query-client';
export type { QueryParameters, RequestBody, ResponseBody, Schemas } from './types';
export { useApiMutation } from './use-api-mutation';
export { usePagedQuery } from './use-paged-query';
