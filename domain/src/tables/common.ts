import { flag, integer, text } from '../columns';

export const MILK_TYPES = ['cow', 'buffalo', 'mixed'] as const;
export const SHIFTS = ['morning', 'evening'] as const;

/** A deleted record stays as a tombstone, so that phones learn of its removal. */
export const base = { id: text, deleted: flag };
/** `rev` counts edits. An edit names the `rev` that it was made against. */
export const editable = { ...base, rev: integer };
/** Of two that start on one day, the one with the higher `rank` was saved later. */
export const scheduled = { ...base, effectiveFrom: text, rank: integer };
