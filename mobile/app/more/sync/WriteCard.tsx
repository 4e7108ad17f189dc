import { reasonOf, showInstant, t, writeRoutes } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Avatar, Column, Inline, Txt, type IconName } from '@/components';
import { space } from '@/constants/tokens';
import type { PendingWrite, UnreadableWrite } from '@/src/hooks/queuedWrites';
import { usePalette } from '@/src/theme';
import { asText, describeWrite, iconOf, WRITE_WORDS } from './words';

interface CardProps {
  icon: IconName;
  title: string;
  values?: string;
  note?: string;
  /** Why the write needs attention. */
  reason?: string;
  trailing?: ReactNode;
  /** Under the words, at full width. */
  children?: ReactNode;
}

export function Card({ icon, title, values, note, reason, trailing, children }: CardProps): ReactNode {
  const palette = usePalette();
  return (
    <Column gap={space.sm} style={{ paddingVertical: space.md, borderBottomWidth: 1, borderColor: palette.hairline }}>
      <Inline gap={10} style={{ alignItems: 'flex-start' }}>
        <Avatar icon={icon} danger={!!reason} />
        <Column grow gap={0}>
          <Txt semibold>{title}</Txt>
          {!!values && <Txt size={14}>{values}</Txt>}
          {!!note && (
            <Txt size={14} muted>
              {note}
            </Txt>
          )}
          {!!reason && (
            <Txt size={14} danger>
              {reason}
            </Txt>
          )}
        </Column>
        {trailing}
      </Inline>
      {children}
    </Column>
  );
}

/** A queued write with its values. */
export function WriteCard({ write, note, ...rest }: Partial<CardProps> & { write: PendingWrite }): ReactNode {
  const { table } = writeRoutes[write.mutation].rule;
  return (
    <Card
      icon={iconOf(table)}
      title={t(WRITE_WORDS[write.mutation].title)}
      values={asText(describeWrite(write), table === 'collections' ? '\n' : undefined)}
      note={[t('Saved {{time}}', { time: showInstant(write.createdAt) }), note].filter(Boolean).join('\n')}
      reason={reasonOf(write.refusal?.error)}
      {...rest}
    />
  );
}

export function UnreadableCard({ write, children }: { write: UnreadableWrite; children?: ReactNode }): ReactNode {
  return (
    <Card
      icon="file-question-outline"
      title={t('Unreadable change')}
      values={write.text.slice(0, 1500)}
      reason={t('This is damaged, or comes from a newer version of the app. Share it as text before you discard it.')}
    >
      {children}
    </Card>
  );
}
