import { showInstant, t, type IssuedCode } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Column, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';

function validityOf({ expiresAt }: IssuedCode): string {
  return t('Works once, until {{time}}.', { time: showInstant(Date.parse(expiresAt)) });
}

/** What its holder is sent. `steps` tell them what to do. */
export function codeMessage(issued: IssuedCode, steps: string): string {
  return [steps, t('Code: {{code}}', { code: issued.code }), validityOf(issued)].join('\n');
}

/** A one-time code, large enough to read out. */
export function CodeCard({ issued }: { issued: IssuedCode }): ReactNode {
  const palette = usePalette();
  return (
    <Column gap={space.xs} style={{ backgroundColor: palette.tile, borderRadius: corner.md, padding: space.md }}>
      <Txt testID="code" selectable size={26} semibold align="center" style={{ letterSpacing: 3 }}>
        {issued.code}
      </Txt>
      <Txt size={14} muted align="center">
        {validityOf(issued)}
      </Txt>
    </Column>
  );
}
