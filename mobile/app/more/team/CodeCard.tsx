import { showInstant, type codeReply } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button, Column, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { useSessionState } from '@/src/hooks/useSession';
import { offerText } from '@/src/sharing';
import { usePalette } from '@/src/theme';

export type IssuedCode = z.infer<typeof codeReply>;

/** A one-time code, large enough to read out. `steps` tell its holder what to do, on screen and in the shared message. */
export function CodeCard({ issued, steps }: { issued: IssuedCode; steps: string }): ReactNode {
  const palette = usePalette();
  const address = useSessionState((state) => state.address);
  const validity = `Works once, until ${showInstant(Date.parse(issued.expiresAt))}.`;
  const message = `${steps}\nCode: ${issued.code}\nServer: ${address}\n${validity}`;
  return (
    <Column>
      <Column gap={space.xs} style={{ backgroundColor: palette.tile, borderRadius: corner.md, padding: space.lg }}>
        <Txt testID="code" selectable size={26} semibold align="center" style={{ letterSpacing: 3 }}>
          {issued.code}
        </Txt>
        <Txt size={14} muted align="center">
          {validity}
        </Txt>
      </Column>
      <Txt size={14}>{steps}</Txt>
      <Button icon="share-variant-outline" label="Share" onPress={() => offerText('Code', message)} />
    </Column>
  );
}
