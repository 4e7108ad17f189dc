import { packRows, unpackRows, type Row, type Table } from '@dairy/domain';
import CRC32 from 'crc-32';

export const checksumOf = (text: string): string => (CRC32.str(text) >>> 0).toString(16);

type Index = Map<unknown, Set<string>>;

function addTo(index: Index, field: string, row: Row): void {
  const value = row[field as keyof Row];
  (index.get(value) ?? index.set(value, new Set()).get(value)!).add(row.id);
}

/** The rows that are stored together. Text and rows are each made from the other only when needed, so start-up reads no old day. */
export class Partition {
  /** Its text turned out not to be what was stored. */
  damaged = false;
  private readonly indexes = new Map<string, Index>();

  constructor(
    private readonly table: Table,
    private stored?: string,
    private decoded?: Map<string, Row>,
    private readonly origin?: { checksum: string; onDamage(): void },
  ) {}

  get rows(): Map<string, Row> {
    if (this.decoded) return this.decoded;
    this.decoded = new Map();
    try {
      const checksum = this.origin?.checksum;
      if (checksum && checksum !== checksumOf(this.text)) throw new Error('This part has changed in storage.');
      for (const row of unpackRows(this.table, JSON.parse(this.text))) this.decoded.set(row.id, row);
    } catch {
      this.damaged = true;
      this.origin?.onDamage();
    }
    return this.decoded;
  }

  /** Only for the draft that made this part. */
  put(row: Row): void {
    this.rows.set(row.id, row);
    for (const [field, index] of this.indexes) addTo(index, field, row);
  }

  /** The rows that have this value, and perhaps some that had it before an edit. */
  rowsWith(field: string, value: unknown): Row[] {
    let index = this.indexes.get(field);
    if (!index) {
      this.indexes.set(field, (index = new Map()));
      for (const row of this.rows.values()) addTo(index, field, row);
    }
    return [...(index.get(value) ?? [])].flatMap((id) => this.rows.get(id) ?? []);
  }

  get text(): string {
    // Surrogates are escaped so that the text can be cut anywhere.
    this.stored ??= JSON.stringify(packRows(this.table, [...this.rows.values()])).replace(
      /[\ud800-\udfff]/g,
      (half) => `\\u${half.charCodeAt(0).toString(16)}`,
    );
    return this.stored;
  }
}
