import { showMoney, showQuantity, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Inline, Notice, Split, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import { usePalette } from '@/src/theme';
import { LastLine } from './LastLine';
import { Prompt } from './Prompts';

/** Pinned above the keyboard: the last save or what stopped this one, the live sum, and Save. */
export function SaveBar(): ReactNode {
  const { form } = useCounter();
  return (
    <>
      <Outcome />
      <Inline>
        <LiveSum />
        <View style={{ minWidth: 104 }}>
          {/* No spinner: the form is ready for the next farmer before the disk answers. */}
          <Button label={t('Save')} onPress={() => void form.save()} />
        </View>
      </Inline>
    </>
  );
}

function Outcome(): ReactNode {
  const { form } = useCounter();
  const { query, failure } = useFormView(({ query, errors }) => ({ query, failure: errors[''] }));
  if (!query) return failure ? <Notice danger text={failure} /> : <LastLine />;
  return (
    <Prompt testID="query" title={query.title} message={query.message}>
      <Split minWidth={142}>
        <Button variant="outline" label={query.no} onPress={() => void form.answer(false)} />
        <Button label={query.yes} onPress={() => void form.answer(true)} />
      </Split>
    </Prompt>
  );
}

function LiveSum(): ReactNode {
  const palette = usePalette();
  const { litres, rate, amount, noRate, was } = useFormView(({ litres, rate, amount, noRate, target }) => ({
    litres: rate && litres,
    rate,
    amount,
    noRate: !!noRate,
    was: target?.amount,
  }));
  const working = rate ? `${litres ? showQuantity(litres) : '–'} × ${showMoney(rate)}` : t('Litres × rate');
  return (
    <View testID="working" aria-live="polite" style={[styles.sum, { backgroundColor: palette.tile }]}>
      <Txt size={14} muted danger={noRate}>
        {noRate ? t('No rate') : working}
      </Txt>
      <View style={styles.amounts}>
        {was !== undefined && (
          <Txt size={14} muted>
            {t('was {{amount}}', { amount: showMoney(was) })}
          </Txt>
        )}
        <Txt size={20} semibold muted={!amount}>
          {amount ? showMoney(amount) : '₹ –'}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { flex: 1, borderRadius: corner.md, paddingHorizontal: space.md, paddingTop: 3 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm, marginTop: -4 },
});
