import { showMoney, showQuantity, showSupplier, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, Inline, Tag, Txt } from '@/components';
import { space } from '@/constants/tokens';
import type { LastSave } from '@/src/counter/form';
import { useCounter } from '@/src/hooks/useCounter';
import { useIsWaiting, useLocal } from '@/src/hooks/useRecords';
import { useSlip } from '@/src/hooks/useSlip';

/** The entry that was saved last, with its slip and Undo. For the next farmer only the words are drawn again. */
export function LastLine(): ReactNode {
  const { form } = useCounter();
  const slip = useSlip();
  if (!useStore(form.lastSave, (last) => last !== null)) return null;
  const last = (): LastSave => form.lastSave.getState()!;
  return (
    <View testID="last-save" role="status" style={styles.box}>
      <Words />
      <Inline gap={0} style={styles.actions}>
        <Inline grow>
          <Progress />
        </Inline>
        <IconButton icon="printer-outline" label={t('Print slip')} onPress={() => slip.print(last().entry)} />
        <IconButton icon="message-text-outline" label={t('Send slip by SMS')} onPress={() => slip.sms(last().entry)} />
        <Button variant="link" label={t('Undo')} onPress={() => form.undo()} />
      </Inline>
    </View>
  );
}

function Words(): ReactNode {
  const last = useStore(useCounter().form.lastSave);
  return (
    last && (
      <Inline>
        <Txt size={14} muted numberOfLines={1} style={styles.name}>
          {showSupplier(last.supplier)}
        </Txt>
        <Txt size={14} semibold>{`${showQuantity(last.entry.litres)} · ${showMoney(last.entry.amount)}`}</Txt>
      </Inline>
    )
  );
}

function Progress(): ReactNode {
  const navigation = useNavigation();
  const id = useStore(useCounter().form.lastSave, (last) => last?.entry.id);
  const waiting = useIsWaiting(id);
  const refused = useLocal(({ writes }) =>
    writes.some(({ refusal, targetId, payload }) => refusal && (targetId ?? payload.id) === id),
  );
  const toSync = (): void => navigation.navigate('Sync');
  if (refused) return <Tag danger label={t('needs attention')} onPress={toSync} />;
  if (waiting) return <Tag icon="cloud-upload-outline" label={t('waiting to sync')} onPress={toSync} />;
  return <Tag icon="check" label={t('saved')} />;
}

const styles = StyleSheet.create({
  // The room for a thumb reaches into the padding around the buttons.
  box: { marginTop: -6, marginBottom: -space.sm },
  actions: { marginTop: -10 },
  name: { flex: 1 },
});
