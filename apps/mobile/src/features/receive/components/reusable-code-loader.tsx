import { usePixKeys } from '../api/keys';

/** Keeps the reusable QR code in the stored cache, so that Receive works offline even on its first opening. */
export function ReusableCodeLoader() {
  usePixKeys();
  return null;
}
