import { otherRecords, payCycleOf, SLIP_PAPER, slipHtml, slipText, t, type Collection, type Slip } from '@dairy/domain';
import { toast } from '@/src/dialogs';
import { forFarmers } from '@/src/language';
import { printHtml } from '@/src/platform/print';
import { openMessage } from '@/src/platform/telephone';
import { offerText } from '@/src/sharing';
import { useWork } from './useSession';

export type SlipActions = Record<'print' | 'sms' | 'share', (entry: Collection) => Promise<void>>;

/** The ways to give a farmer their slip. It is made only when it is asked for, in the farmers' language. */
export function useSlip(): SlipActions {
  const { local, business } = useWork();

  function slipOf(entry: Collection): Slip & { phone: string } {
    const { records, floor } = local.state.getState();
    const supplier = records.get('suppliers', entry.supplierId);
    const herds = supplier ? [supplier, ...otherRecords(records.all('suppliers'), supplier)] : [];
    const { from } = payCycleOf(entry.date);
    const isTheirs = ({ supplierId }: Collection): boolean => herds.some(({ id }) => id === supplierId);
    const entries = (): Collection[] => records.between('collections', { from, to: entry.date }).filter(isTheirs);
    return {
      business,
      entry,
      supplier: supplier ?? { number: 0, name: t('Unknown supplier'), village: null },
      // A total of only some of the days would be a wrong one.
      cycle: supplier && from >= floor ? { from, entries: entries() } : undefined,
      phone: herds.find(({ phone }) => phone)?.phone ?? '',
    };
  }

  return {
    print: (entry) =>
      printHtml({ html: forFarmers(() => slipHtml(slipOf(entry))), fileName: t('Slip') }, SLIP_PAPER).catch(() =>
        toast(t('The slip was not printed.')),
      ),
    sms(entry) {
      const slip = slipOf(entry);
      const text = forFarmers(() => slipText(slip));
      return openMessage(slip.phone, text).catch(() => toast(t('This device cannot send an SMS.')));
    },
    share: (entry) => offerText(forFarmers(() => slipText(slipOf(entry)))),
  };
}
