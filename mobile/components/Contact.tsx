import { readDigits, t, type Customer } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { toast } from '@/src/dialogs';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Txt } from './Txt';

function dial(phone: string): void {
  Linking.openURL(`tel:${readDigits(phone).replace(/[^\d+]/g, '')}`).catch(() =>
    toast(t('This device cannot make calls.')),
  );
}

/** A customer's address and phone, with a button that calls them. */
export function Contact({ customer: { name, address, phone } }: { customer: Customer }): ReactNode {
  return (
    <Inline>
      <Column grow gap={0}>
        <Txt size={14} muted selectable>
          {phone ? `${address}\n${phone}` : address}
        </Txt>
      </Column>
      {!!phone && <IconButton icon="phone-outline" label={t('Call {{name}}', { name })} onPress={() => dial(phone)} />}
    </Inline>
  );
}
