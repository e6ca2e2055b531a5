export type Placed = [id: string, position: number];

/** Two phones may pick the same position, so the id settles a tie. */
export function inOrder(places: readonly Placed[]): Placed[] {
  return [...places].sort(
    ([idA, a], [idB, b]) => a - b || (idA < idB ? -1 : 1),
  );
}

export function positionAfter(things: readonly { position: number }[]): number {
  return (
    things.reduce((last, { position }) => Math.max(last, position), -1) + 1
  );
}

/**
 * The position that lands at `index` among the others. They keep theirs,
 * unless there is no gap left: then those behind are `shifted` up.
 */
export function placeAt(
  others: readonly Placed[],
  index: number,
): { position: number; shifted: Placed[] } {
  const ordered = inOrder(others);
  const behind = ordered.splice(Math.max(0, index));
  const low = ordered.pop()?.[1] ?? (behind[0]?.[1] ?? 1) - 2;
  const high = behind[0]?.[1] ?? low + 2;
  const middle = (low + high) / 2;
  return low < middle && middle < high
    ? { position: middle, shifted: [] }
    : {
        position: low + 1,
        shifted: behind.map(([id, position]) => [id, position + 2]),
      };
}
