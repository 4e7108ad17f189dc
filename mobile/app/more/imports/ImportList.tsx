import {
  listRows,
  matchColumns,
  MOST_LIST_ROWS,
  msg,
  reasonOf,
  t,
  type ColumnMatch,
  type ListColumns,
  type ListRow as BroughtRow,
  type RowFate,
  type Sheet,
} from '@dairy/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Button, Heading, ListRow, Notice, Page, RowList, toast, Txt } from '@/components';
import { useLeaveGuard } from '@/src/hooks/useForm';
import { useHasSynced } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { useSheetInput } from '@/src/hooks/useSheetInput';
import { ColumnFields } from './ColumnFields';
import { SheetSource } from './SheetSource';

/** In the order shown, with what needs a look first. */
const FATES: Record<RowFate['fate'], string> = {
  bad: msg('Cannot be saved'),
  remark: msg('Left out as totals or notes'),
  saved: msg('To be saved'),
  known: msg('Here already'),
};

type Line = RowFate | { heading: string; count: number };

interface ImportListProps<Key extends string> {
  title: string;
  /** What the list should hold. */
  help: string;
  columns: ListColumns<Key>;
  /** The fates, in the order in which their writes go. It runs again whenever it changes, so keep it in `useCallback`. */
  plan: (rows: BroughtRow<Key>[]) => RowFate[];
  /** Further questions about these rows, shown above the preview. */
  fields?: (rows: BroughtRow<Key>[]) => ReactNode;
}

/** A screen that takes a list, shows what becomes of each row, and saves it in one step. */
export function ImportList<Key extends string>({
  title,
  help,
  columns,
  plan,
  fields,
}: ImportListProps<Key>): ReactNode {
  const { local } = useWork();
  const hasSynced = useHasSynced();
  const input = useSheetInput();
  const { sheet } = input;
  const [corrected, setCorrected] = useState<{ sheet: Sheet; match: ColumnMatch<Key> }>();
  const [failure, setFailure] = useState<string>();

  const found = useMemo(() => sheet && matchColumns(sheet, columns), [sheet, columns]);
  const match = corrected && corrected.sheet === sheet ? corrected.match : found;
  const rows = useMemo(() => {
    const lacks = (key: Key): boolean => !!columns[key].needed && match?.places[key] === undefined;
    return sheet && match && !(Object.keys(columns) as Key[]).some(lacks) ? listRows(sheet, columns, match) : [];
  }, [sheet, columns, match]);
  const isTooLong = rows.length > MOST_LIST_ROWS;
  // The rows that are being saved are not planned again as they arrive.
  const [saving, setSaving] = useState<RowFate[]>();
  const fates = useMemo(() => saving ?? (isTooLong ? [] : plan(rows)), [saving, plan, rows, isTooLong]);
  const lines = useMemo(
    () =>
      Object.entries(FATES).flatMap(([kind, heading]): Line[] => {
        const own = fates.filter(({ fate }) => fate === kind).sort((a, b) => a.row - b.row);
        return own.length > 0 ? [{ heading, count: own.length }, ...own] : [];
      }),
    [fates],
  );
  const count = fates.filter(({ fate }) => fate === 'saved').length;
  const leave = useLeaveGuard(count > 0);

  async function save(): Promise<void> {
    setSaving(fates);
    const refused = await local.saveAll(fates.flatMap(({ writes }) => writes));
    if (refused) {
      setSaving(undefined);
      return setFailure(reasonOf(refused.error));
    }
    toast(t('{{count}} rows saved', { count, one: '{{count}} row saved' }));
    leave();
  }

  // Until then, the preview cannot know who is there already.
  const notReady = hasSynced ? undefined : t('Your records have not been fetched yet. Connect once, then save.');

  return (
    <Page
      title={title}
      scroll={false}
      footer={
        count > 0 && (
          <>
            <Notice danger text={failure ?? notReady} />
            <Button
              label={t('Save {{count}} rows', { count, one: 'Save {{count}} row' })}
              disabled={!hasSynced}
              onPress={save}
            />
          </>
        )
      }
    >
      <RowList
        data={lines}
        keyOf={(line) => ('heading' in line ? line.heading : `${line.row} ${line.title}`)}
        typeOf={(line) => ('heading' in line ? 'heading' : 'row')}
        renderRow={renderLine}
        header={
          <>
            <SheetSource
              input={input}
              label={t('Paste the list')}
              help={help}
              error={
                isTooLong
                  ? t('A list can have at most {{rows}} rows. Bring it in parts.', { rows: MOST_LIST_ROWS })
                  : undefined
              }
            />
            {sheet && match && (
              <ColumnFields
                key={`${input.file} ${sheet.name}`}
                sheet={sheet}
                columns={columns}
                match={match}
                isUnheaded={found?.headerRow === -1}
                onChange={(next) => setCorrected({ sheet, match: next })}
              />
            )}
            {rows.length > 0 && fields?.(rows)}
          </>
        }
      />
    </Page>
  );
}

function renderLine(line: Line): ReactElement {
  if ('heading' in line) return <Heading title={t(line.heading)} trailing={String(line.count)} />;
  const { row, fate, title, detail, note } = line;
  return (
    <ListRow
      testID={`row-${fate}`}
      title={title}
      detail={[t('Row {{row}}', { row }), detail].filter(Boolean).join(' · ')}
      tags={
        !!note && (
          <Txt size={14} muted={fate !== 'bad'} danger={fate === 'bad'}>
            {note}
          </Txt>
        )
      }
    />
  );
}
