/** One field of many rows, in the shortest of these forms. Each gives back exactly the values that went in. */
export type PackedColumn =
  | unknown[]
  | { all: unknown }
  /** Each value once, and its place for each row. */
  | { words: PackedColumn; at: number[] }
  /** Without dashes or separators. They then compress to the 16 bytes that they hold. */
  | { uuids: string }
  /** Each number less the one before it. */
  | { steps: number[] };

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;
const UUID_DIGITS = /(.{8})(.{4})(.{4})(.{4})(.{12})/g;

function packTexts(values: unknown[]): PackedColumn {
  const areUuids = values.every((value) => typeof value === 'string' && UUID.test(value));
  return areUuids ? { uuids: values.join('').replace(/-/g, '') } : values;
}

export function packColumn(values: unknown[], kind: 'text' | 'time' | 'other'): PackedColumn {
  if (values.every((value) => value === values[0])) return { all: values[0] ?? null };
  if (kind === 'time') return { steps: (values as number[]).map((at, index, all) => at - (all[index - 1] ?? 0)) };
  if (kind === 'other') return values;
  const places = new Map<unknown, number>();
  const at = values.map((value) => places.get(value) ?? places.set(value, places.size).size - 1);
  return places.size < values.length * 0.9 ? { words: packTexts([...places.keys()]), at } : packTexts(values);
}

/** The values of any column but one of `all`. */
export function unpackColumn(column: PackedColumn): unknown[] {
  if (Array.isArray(column)) return column;
  if ('uuids' in column) return column.uuids.replace(UUID_DIGITS, ' $1-$2-$3-$4-$5').split(' ').slice(1);
  if ('steps' in column) {
    let sum = 0;
    return column.steps.map((step) => (sum += step));
  }
  if (!('words' in column)) throw new Error('A column has an unknown form.');
  const words = unpackColumn(column.words);
  return column.at.map((place) => words[place]);
}
