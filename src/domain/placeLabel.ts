import { normalizeLine } from './text';

const MAX_STREET_ACCURACY_M = 200;

/** Returns "street, town", the town alone for an imprecise fix, or null when neither applies. */
export function buildPlaceLabel(
  address: { street: string | null; town: string | null },
  accuracyM: number | null
): string | null {
  const isPrecise = accuracyM !== null && accuracyM <= MAX_STREET_ACCURACY_M;
  const parts = isPrecise ? [address.street, address.town] : [address.town];
  const label = parts
    .map((part) => normalizeLine(part ?? ''))
    .filter(Boolean)
    .join(', ');
  return label || null;
}
