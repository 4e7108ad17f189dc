import { showShiftSlot, showSupplier, t, unusualValues, type Collection } from '@dairy/domain';
import type { RecordSet } from '@/src/offline/store/recordSet';
import { pastOf } from './past';
import type { Entry, Review } from './review';
import { isSameShiftSlot, type EntryField } from './typed';

/** A question before saving. It is asked in the form and not in a dialog, which a stray Enter would answer. */
export interface Query {
  title: string;
  message: string;
  yes: string;
  no: string;
  /** Where "no" puts the cursor. */
  field: EntryField;
}

function aboutMoving(records: RecordSet, entry: Entry, target: Collection): Query | undefined {
  const [isOwn, isInPlace] = [entry.supplierId === target.supplierId, isSameShiftSlot(entry, target)];
  if (isOwn && isInPlace) return undefined;
  const [from, to] = [target, entry].map((place) => {
    const supplier = records.get('suppliers', place.supplierId);
    const whose = supplier ? showSupplier(supplier) : t('Unknown supplier');
    return [!isOwn && whose, !isInPlace && showShiftSlot(place)].filter(Boolean).join(' · ');
  }) as [string, string];
  const message = t('It goes from {{from}} to {{to}}.', { from, to });
  return { title: t('Move this entry?'), message, yes: t('Move'), no: t('Cancel'), field: 'supplier' };
}

function aboutFigures(records: RecordSet, entry: Entry, { target, cardRate }: Review): Query | undefined {
  const past = pastOf(records, { supplierId: entry.supplierId, date: entry.date, without: [target?.id] });
  const doubts = unusualValues(entry, { ...past, cardRate }).filter(({ field }) => entry[field] !== target?.[field]);
  const message = doubts.map(({ question }) => question).join('\n');
  const answers = { yes: t('Yes, it is right'), no: t('Correct it') };
  return doubts[0] && { title: t('Check this entry'), message, field: doubts[0].field, ...answers };
}

/** What to ask before this entry is saved, in order. */
export function queriesFor(records: RecordSet, entry: Entry, review: Review): Query[] {
  const queries = [review.target && aboutMoving(records, entry, review.target), aboutFigures(records, entry, review)];
  return queries.filter((query) => query !== undefined);
}
