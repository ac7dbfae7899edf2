import type { Forge } from '../fakes/model/forge';

const UNIT_MS = { minutes: 60_000, hours: 3_600_000, days: 86_400_000 };

/** Whatever is done on the host next happened this long ago. */
export function rewind(forge: Forge, amount: number, unit: keyof typeof UNIT_MS): void {
  forge.time = Date.now() - amount * UNIT_MS[unit];
}
