import { setImmediate as nextTurn } from 'node:timers/promises';
import type { KyselyPlugin } from 'kysely';

const TURN_MS = 10;

/** SQLite answers at once, so a long run of statements would keep every other request waiting until its end. */
export function givingWay(): KyselyPlugin {
  let turnEnds = performance.now() + TURN_MS;
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (performance.now() > turnEnds) {
        await nextTurn();
        turnEnds = performance.now() + TURN_MS;
      }
      return result;
    },
  };
}
