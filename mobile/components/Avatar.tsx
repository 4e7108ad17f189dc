import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export const AVATAR_SIZE = 40;

export interface AvatarProps {
  /** Shown as it is, such as a supplier's number. */
  text?: string | number;
  /** Shown as initials. */
  name?: string;
  icon?: IconName;
  danger?: boolean;
}

function firstLetters(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({ text, name = '', icon, danger }: AvatarProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View aria-hidden={text === undefined} style={[styles.disc, danger && styles.danger]}>
      {icon ? (
        <Icon name={icon} size={20} color={danger ? palette.danger : palette.text} />
      ) : (
        <Txt size={14} semibold danger={danger} maxFontSizeMultiplier={1.3}>
          {text ?? firstLetters(name)}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tile,
  },
  danger: { backgroundColor: palette.dangerTile },
}));
