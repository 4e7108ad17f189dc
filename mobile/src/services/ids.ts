import { v4 as uuid } from 'uuid';

/** The id of a record that this phone makes. */
export function nextId(): string {
  return uuid();
}
