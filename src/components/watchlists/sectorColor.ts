import { UNCLASSIFIED, type Sector } from '../../domain/watchlists/sectors';
import { colors, lineColors } from '../../theme';

/** One for each of the eleven sectors. Those that also mean something else come last. */
const PALETTE = [...lineColors, colors.gold, colors.up, colors.down];

export function sectorColor(sector: Sector, among: Sector[]): string {
  return sector.name === UNCLASSIFIED
    ? colors.faint
    : PALETTE[among.indexOf(sector) % PALETTE.length];
}
