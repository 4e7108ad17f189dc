import { msg, t, type Assignment } from '@dairy/domain';
import type { ReactNode } from 'react';
import { DisputedTag, SyncBadge, Tag } from '@/components';

/** Stored in English, so that each phone can show them in its own language. */
export const USUAL_REASONS: string[] = [msg('Not at home'), msg('Refused'), msg('Wrong address')];

export function showOutcome({ outcome, reason }: Pick<Assignment, 'outcome' | 'reason'>): string {
  if (outcome !== 'failed') return outcome === 'pending' ? t('Pending') : t('Delivered');
  return t('Failed: {{reason}}', { reason: USUAL_REASONS.includes(reason ?? '') ? t(reason!) : (reason ?? '') });
}

/** How a stop ended. One that the owner withdrew did not fail at the door, so it gives only its reason. */
export function StopTags({ stop: { id, outcome, withdrawn, reason } }: { stop: Assignment }): ReactNode {
  const label = withdrawn ? t(reason ?? '') : showOutcome({ outcome, reason });
  return (
    <>
      <Tag
        label={label}
        danger={outcome === 'failed' && !withdrawn}
        icon={outcome === 'delivered' ? 'check' : undefined}
      />
      <DisputedTag stopId={id} />
      <SyncBadge id={id} />
    </>
  );
}
