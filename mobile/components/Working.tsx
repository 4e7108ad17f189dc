import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Inline } from './Layout';
import { Txt } from './Txt';

interface WorkingProps {
  label: string;
  value: string;
  /** How the value comes about, such as `10 L × ₹42.00`. */
  detail?: string;
  danger?: boolean;
  testID?: string;
}

/** The grey panel above Save. It is two lines tall, to leave the fields room when the keyboard is up. */
export function Working({ label, value, detail, danger, testID }: WorkingProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      testID={testID}
      aria-live="polite"
      style={{
        backgroundColor: palette.tile,
        borderRadius: corner.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
      }}
    >
      <Inline wrap spread>
        <Txt size={14} muted style={{ flexShrink: 1 }}>
          {label}
        </Txt>
        <Txt size={20} semibold danger={danger} align="right" style={{ flexShrink: 1 }}>
          {value}
        </Txt>
      </Inline>
      {!!detail && (
        <Txt size={14} muted danger={danger}>
          {detail}
        </Txt>
      )}
    </View>
  );
}
