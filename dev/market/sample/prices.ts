function ticksPerUnit(price: number): number {
  return price < 2 ? 10_000 : 100;
}

export function tickSize(price: number): number {
  return 1 / ticksPerUnit(price);
}

export function roundPrice(price: number): number {
  const ticks = ticksPerUnit(price);
  return Math.round(price * ticks) / ticks;
}
