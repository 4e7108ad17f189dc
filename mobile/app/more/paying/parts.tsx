import { ROUNDINGS, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Blank, Choice } from '@/components';
import { useRounding } from '@/src/hooks/usePaying';
import type { ServerRead } from '@/src/hooks/useServerRead';

/** Stands in for what the server has yet to send. */
export function Awaited({ of: { problem, retry } }: { of: ServerRead<unknown> }): ReactNode {
  if (!problem) return <Blank loading title={t('Asking the server…')} />;
  return <Blank icon="alert-circle-outline" title={problem} action={{ label: t('Retry'), onPress: retry }} />;
}

export function RoundingChoice(): ReactNode {
  const [roundTo, setRoundTo] = useRounding();
  const options = [{ value: 1, label: t('Exact') }, ...ROUNDINGS.map((value) => ({ value, label: `₹${value / 100}` }))];
  return <Choice label={t('Round each sum down to')} options={options} value={roundTo} onChange={setRoundTo} />;
}
