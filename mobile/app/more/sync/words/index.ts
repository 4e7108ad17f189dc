// Writes and records in words, in the language in use. Each area of the app has a file beside this one.
import { showInstant, t, writeRoutes, type Mutation, type Row, type Rule, type Table } from '@dairy/domain';
import compact from 'lodash/compact';
import type { IconName } from '@/components';
import { readOutline, type Names, type PendingWrite, type StoredQueue } from '@/src/hooks/queuedWrites';
import { disputeRows, disputeWrites } from './disputes';
import { entryRows, entryWrites } from './entries';
import type { AreaRows, Facts, WriteWords } from './kinds';
import { payingRows, payingWrites } from './paying';
import { salesRows, salesWrites } from './sales';
import { supplierRows, supplierWrites } from './suppliers';
import { teamRows, teamWrites } from './team';

export const WRITE_WORDS: Record<Mutation, WriteWords> = {
  ...entryWrites,
  ...supplierWrites,
  ...payingWrites,
  ...salesWrites,
  ...teamWrites,
  ...disputeWrites,
};

const ROW_WORDS: AreaRows = { ...entryRows, ...supplierRows, ...payingRows, ...salesRows, ...teamRows, ...disputeRows };

/** Groups of facts that belong together. */
export type Described = string[][];

export function tidy(facts: Facts = []): Described {
  return facts.map((group) => compact([group].flat())).filter((group) => group.length > 0);
}

export function describeRow<T extends Table>(table: T, row: Row<T>, names: Names): Described {
  return tidy(ROW_WORDS[table]?.facts(row, names));
}

export function describeWrite(write: PendingWrite): Described {
  if (!write.outline) return tidy([write.summary]);
  const { table }: Rule = writeRoutes[write.mutation].rule;
  const { result, names } = readOutline(write, write.outline);
  const { facts } = WRITE_WORDS[write.mutation];
  return facts || !table ? tidy(facts?.(result as never, names)) : describeRow(table, result as Row, names);
}

export function asText(described: Described, between = ' · '): string {
  return described.map((group) => group.join(', ')).join(between);
}

export function iconOf(table: Table | undefined): IconName {
  return (table && ROW_WORDS[table]?.icon) ?? 'text-box-multiple-outline';
}

/** A queue as plain text, to share with the owner. */
export function queueAsText({ writes, unreadable }: StoredQueue): string {
  const lines = writes.map((write) =>
    t('{{title, word}}: {{values}} (saved {{time}})', {
      title: WRITE_WORDS[write.mutation].title,
      values: asText(describeWrite(write)),
      time: showInstant(write.createdAt),
    }),
  );
  return [...lines, ...unreadable.map(({ text }) => text)].join('\n');
}
