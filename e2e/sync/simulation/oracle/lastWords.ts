import { writeRoutes, type Rule } from '@dairy/domain';
import pick from 'lodash/pick';
import assert from 'node:assert/strict';
import type { Asked } from './claims';
import type { Run, Values } from './witness';

const TYPED = ['litres', 'outcome', 'name', 'village', 'address', 'openingBalance'];

const recordOf = ({ targetId, payload }: Asked): string => payload.entryId ?? targetId ?? payload.id;

/** What a write says of its record, as a row would hold it. */
function wordOf({ mutation, payload }: Asked): Values {
  const { method, rule } = writeRoutes[mutation];
  if (method === 'DELETE' || payload.deletes) return { deleted: true };
  return pick((rule as Rule).input.parse(payload), TYPED);
}

/** When the app settles a refused write by itself, nothing that the user typed gets lost. */
export class LastWords {
  private readonly dropped: { write: Asked; later: Asked[] }[] = [];
  private readonly restated: Asked[] = [];

  /** `later` are the writes that follow it in its queue. */
  drop(write: Asked, later: Asked[]) {
    this.dropped.push({ write, later });
  }

  restate(write: Asked) {
    this.restated.push(write);
  }

  /** Each value was sent again, typed over by its user, or is one that the record had anyway. */
  check(everyRun: Run[], standing: Run[]) {
    const stored = new Set(standing.flatMap(({ edits }) => edits.map(({ after }) => after.id)));
    const rows = everyRun.flatMap(({ edits }) => edits.map(({ after }) => after));
    for (const { write, later } of this.dropped) {
      const id = recordOf(write);
      const wordsIn = (writes: Asked[]) => writes.filter((other) => recordOf(other) === id).map(wordOf);
      const versions = [{ deleted: !stored.has(id) }, ...rows.filter((row) => row.id === id)];
      for (const [field, value] of Object.entries(wordOf(write)))
        assert(
          wordsIn(later).some((word) => field in word || word.deleted) ||
            [...wordsIn(this.restated), ...versions].some((word) => word[field] === value),
          `The app dropped ${field} ${value} of ${write.mutation} ${id} by itself`,
        );
    }
  }
}
