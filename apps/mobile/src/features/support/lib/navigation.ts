import { router } from 'expo-router';

export function openRequest(requestId: string): void {
  router.push(`/support/requests/${requestId}`);
}
