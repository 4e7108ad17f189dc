import type { Assignment } from '@dairy/domain';
import type { ReactNode } from 'react';
import { SyncBadge, Tag } from '@/components';

/** How a stop ended. One that the owner withdrew did not fail at the door, so it gives only its reason. */
export function StopTags({ stop: { id, outcome, withdrawn, reason } }: { stop: Assignment }): ReactNode {
  const label = withdrawn
    ? (reason ?? 'Withdrawn')
    : { pending: 'Pending', delivered: 'Delivered', failed: `Failed: ${reason}` }[outcome];
  return (
    <>
      <Tag
        label={label}
        danger={outcome === 'failed' && !withdrawn}
        icon={outcome === 'delivered' ? 'check' : undefined}
      />
      <SyncBadge id={id} />
    </>
  );
}
