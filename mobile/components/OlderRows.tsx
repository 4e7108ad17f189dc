import { t, type Day } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Txt } from './Txt';

interface IncompleteProps {
  of: { incomplete: string | null; loading: boolean; retry(): void };
}

/** Says that a range is short of the days that only the server has. */
export function Incomplete({ of: { incomplete, loading, retry } }: IncompleteProps): ReactNode {
  return (
    <Notice
      danger={!loading}
      text={incomplete}
      action={loading ? undefined : { label: t('Try again'), onPress: retry }}
    />
  );
}

/** The end of a list of recent rows. */
export function ShowEarlier({
  of,
}: IncompleteProps & { of: { from: Day; showEarlier: (() => void) | undefined } }): ReactNode {
  return (
    of.showEarlier && (
      <>
        <Txt size={14} muted align="center">
          {t('From {{day, day}} on', { day: of.from })}
        </Txt>
        {of.incomplete ? (
          <Incomplete of={of} />
        ) : (
          <Button variant="link" label={t('Show earlier')} onPress={of.showEarlier} />
        )}
      </>
    )
  );
}
