/** What an account reads may be private, so each has its own cache. */
export function socialKey(
  uid: string | null,
  ...resource: [] | ['link'] | ['posts' | 'thread', string?]
): unknown[] {
  return ['social', uid, ...resource];
}
