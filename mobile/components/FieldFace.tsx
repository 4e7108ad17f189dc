import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, touchTarget } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { fieldBox } from './Labelled';
import { Txt } from './Txt';

interface FieldFaceProps {
  text: string;
  icon: IconName;
  muted?: boolean;
  error?: string | null;
  focused?: boolean;
}

/** Looks like a text field, for values that are picked. */
export function FieldFace({ text, icon, muted, error, focused }: FieldFaceProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        fieldBox(palette, { error, focused }),
        { minHeight: touchTarget + 2, paddingLeft: space.md, paddingRight: space.sm },
      ]}
    >
      <Txt muted={muted} style={{ flex: 1, paddingVertical: space.xs }}>
        {text}
      </Txt>
      <Icon name={icon} size={20} color={palette.muted} />
    </View>
  );
}
