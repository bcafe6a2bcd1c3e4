import type { BuiltInCard } from './deckSchema.ts';

/** The certificate that the student is training for. */
export type Certificate = 'sport' | 'private';

/** Until a student names a certificate, only what holds for both is shown. */
export function appliesTo(
  card: Pick<BuiltInCard, 'appliesTo'>,
  certificate: Certificate | null,
): boolean {
  return card.appliesTo === 'both' || card.appliesTo === certificate;
}
