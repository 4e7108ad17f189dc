import type { ReactNode } from 'react';
import { space } from '@/constants/tokens';
import { Inline } from './Layout';
import { Txt } from './Txt';

export function Heading({ title, trailing }: { title: string; trailing?: string }): ReactNode {
  return (
    <Inline wrap spread gap={0} style={{ paddingTop: space.sm, columnGap: space.md }}>
      <Txt role="heading" aria-level={2} size={14} semibold muted style={{ textTransform: 'uppercase', flexShrink: 1 }}>
        {title}
      </Txt>
      {!!trailing && (
        <Txt size={14} semibold align="right" style={{ flexShrink: 1 }}>
          {trailing}
        </Txt>
      )}
    </Inline>
  );
}
