import { excerpt, t, type ColumnMatch, type ListColumns, type Sheet } from '@dairy/domain';
import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { ListRow, PickerField, Toggle } from '@/components';

const NOT_THERE = -1;

interface ColumnFieldsProps<Key extends string> {
  sheet: Sheet;
  columns: ListColumns<Key>;
  match: ColumnMatch<Key>;
  /** No row of the sheet was recognised as its headings. */
  isUnheaded: boolean;
  onChange: (match: ColumnMatch<Key>) => void;
}

/** Which column was taken for what, and the fields that correct it. */
export function ColumnFields<Key extends string>(props: ColumnFieldsProps<Key>): ReactNode {
  const { sheet, columns, match, isUnheaded, onChange } = props;
  const { headerRow, places } = match;
  const keys = Object.keys(columns) as Key[];
  const isMissing = (key: Key): boolean => !!columns[key].needed && places[key] === undefined;
  const [open, setOpen] = useState(keys.some(isMissing));

  const samples = sheet.rows.slice(headerRow + 1, headerRow + 21);
  const width = Math.max(sheet.rows[headerRow]?.length ?? 0, ...samples.map((row) => row.length));
  const options = range(width).map((place) => ({
    value: place,
    title: excerpt(sheet.rows[headerRow]?.[place] ?? '') || t('Column {{column}}', { column: place + 1 }),
    detail: samples
      .flatMap((row) => (row[place] ? excerpt(row[place]) : []))
      .slice(0, 3)
      .join(', '),
  }));
  const matched = keys.flatMap((key) => {
    const option = options[places[key] ?? NOT_THERE];
    return option ? `${t(columns[key].label)}: ${option.title}` : [];
  });

  return (
    <>
      <ListRow
        title={open ? t('Hide the columns') : t('Change the columns')}
        detail={open ? undefined : matched.join(' · ')}
        onPress={() => setOpen(!open)}
      />
      {open && isUnheaded && (
        <Toggle
          label={t('The first row holds headings')}
          value={headerRow >= 0}
          onChange={(on) => onChange({ places, headerRow: on ? sheet.rows.findIndex((row) => row.some(Boolean)) : -1 })}
        />
      )}
      {open &&
        keys.map((key) => (
          <PickerField
            key={key}
            label={t(columns[key].label)}
            options={[...options, { value: NOT_THERE, title: t('Not in this list') }]}
            value={places[key] ?? NOT_THERE}
            error={isMissing(key) ? t('Choose the column that holds this.') : undefined}
            onChange={(place) =>
              onChange({ headerRow, places: { ...places, [key]: place === NOT_THERE ? undefined : place } })
            }
          />
        ))}
    </>
  );
}
