export const BLOCKED_MESSAGE =
  'Blocked: only http and https addresses open here.';

/** Allows by name, so no spelling of another scheme can slip past. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
