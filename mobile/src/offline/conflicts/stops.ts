import pick from 'lodash/pick';
import { lastOf, type Chain, type Scene, type Verdict } from './verdict';

/** What happened at the door is a fact, so if the server cannot take it the owner has to hear of it. */
export function judgeStop(chain: Chain, { records }: Scene): Verdict {
  const [first, last] = [chain[0], lastOf(chain)];
  const { targetId } = first;
  const report = { ...pick(last.payload, 'outcome', 'reason', 'lines'), saw: first.payload.saw };
  const madeAt = last.createdAt;
  if (first.refusal!.status === 404) return {};

  if (first.mutation === 'closeStop') {
    const recorded = records.get('assignments', targetId!);
    const isAsRecorded = !recorded?.withdrawn && recorded?.outcome === report.outcome && !report.lines;
    if (isAsRecorded || report.outcome === 'pending') return { automatic: [] };
    // No goods went out. If the stop is still the driver's, that is simply its outcome.
    if (report.outcome === 'failed')
      return first === last ? {} : { automatic: [{ mutation: 'closeStop', body: report, targetId, madeAt }] };
  }
  return { automatic: [{ mutation: 'disputeDelivery', body: { ...report, id: last.id }, targetId, madeAt }] };
}
