import {
  OWNER,
  planRepricing,
  replacements,
  repricingDay,
  repricingDays,
  type Collection,
  type DayRange,
  type RepricingDay,
} from '@dairy/domain';
import { z } from 'zod';
import { memberGuard } from '../accounts/guards';
import { describe, recordReply } from '../http/openapi';
import { present } from '../http/records';
import type { App, Services } from '../services';
import { readerOf, type Scope } from '../storage/records';
import { rangeQuery, refuseBackwards } from './reportRoutes';
import { entriesIn, stepsThrough } from './tallies';

/** The days count every entry. Only this many are listed. */
const LISTED_ENTRIES = 500;

const repricingReply = z.object({ days: z.array(repricingDay), items: z.array(recordReply('collections')) });

async function replacedIn(scope: Scope, range: DayRange): Promise<{ days: RepricingDay[]; entries: Collection[] }> {
  const read = readerOf(scope);
  const cards = await read.find('rateCards', {});
  const replacementOf = replacements(cards);
  const [days, entries]: [RepricingDay[], Collection[]] = [[], []];
  for await (const step of stepsThrough(scope, range)) {
    const used = await entriesIn(scope, step).select(['date', 'shift', 'milkType', 'rateCardId']).distinct().execute();
    if (!(used as Collection[]).some(replacementOf)) continue;
    const replaced = (await read.between('collections', step)).filter(replacementOf);
    days.push(...repricingDays(planRepricing(replaced, cards)));
    entries.push(...replaced.slice(0, LISTED_ENTRIES - entries.length));
  }
  return { days, entries };
}

export function addRepricingRoute(app: App, services: Services): void {
  app.get(
    '/reports/repricing',
    {
      onRequest: memberGuard(services, OWNER),
      schema: {
        ...describe('Entries priced by a rate that has been replaced', repricingReply),
        querystring: rangeQuery,
      },
    },
    ({ caller, query }) =>
      services.database.scan(async (tx) => {
        refuseBackwards(query);
        const { days, entries } = await replacedIn({ tx, businessId: caller.businessId }, query);
        return {
          days: days.map((day) => repricingDay.encode(day)),
          items: entries.map((entry) => present(caller, 'collections', entry)),
        };
      }),
  );
}
