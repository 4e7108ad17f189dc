import { t, type Customer } from '@dairy/domain';
import type { ReactNode } from 'react';
import { toast } from '@/src/dialogs';
import { openCall } from '@/src/platform/telephone';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Txt } from './Txt';

function dial(phone: string): void {
  openCall(phone).catch(() => toast(t('This device cannot make calls.')));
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
