import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { space, touchTarget } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Inline } from './Layout';
import { Txt } from './Txt';

interface ToggleProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, help, value, onChange, disabled }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Inline gap={space.md}>
      {/* The words widen the switch's target. The switch alone takes the focus. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={{ flex: 1, minHeight: touchTarget, justifyContent: 'center' }}
      >
        <Txt>{label}</Txt>
        {!!help && (
          <Txt size={14} muted>
            {help}
          </Txt>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: palette.action, false: palette.outline }}
        ios_backgroundColor={palette.outline}
        thumbColor={palette.page}
        // react-native-web's name for the thumb's colour when on.
        {...{ activeThumbColor: palette.page }}
        style={{ minHeight: 28, minWidth: touchTarget, alignSelf: 'center' }}
      />
    </Inline>
  );
}
