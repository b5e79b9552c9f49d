export const CARD_SIDES = ['front', 'back'] as const;

export type CardSide = (typeof CARD_SIDES)[number];

/** The field of a plan that links to each side's document. */
export const CARD_FIELDS = { front: 'cardDocumentId', back: 'cardBackDocumentId' } as const;
