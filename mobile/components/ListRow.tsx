import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/src/theme';
import { Avatar, AVATAR_SIZE, type AvatarProps } from './Avatar';
import { Icon } from './Icon';
import { Shielded } from './TapShield';
import { Touch } from './Touch';
import { Txt } from './Txt';

const GAP = 10;

export interface ListRowProps {
  title: string;
  detail?: string;
  /** A last line, which also runs under the figures. */
  note?: string;
  avatar?: AvatarProps;
  value?: string;
  subValue?: string;
  /** Draws the value in red. */
  danger?: boolean;
  /** On a line of their own, since a tag can be a button too. */
  tags?: ReactNode;
  /** A control of its own at the right, outside what `onPress` covers. */
  trailing?: ReactNode;
  /** By default, shown on a row that can be pressed and has no value. */
  chevron?: boolean;
  hairline?: boolean;
  onPress?: () => unknown;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  note,
  avatar,
  value,
  subValue,
  danger,
  tags,
  trailing,
  onPress,
  chevron = !!onPress && !value,
  hairline = true,
  testID,
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View testID={testID} style={hairline && styles.hairline}>
      <View style={styles.line}>
        <Touch onPress={onPress} style={[styles.line, styles.main]}>
          {avatar && <Avatar {...avatar} />}
          <View style={styles.words}>
            <View style={styles.pair}>
              <Txt semibold numberOfLines={2} style={styles.words}>
                {title}
              </Txt>
              {!!value && (
                <Txt semibold danger={danger} align="right" style={styles.figure}>
                  {value}
                </Txt>
              )}
            </View>
            {!!(detail || subValue) && (
              <View style={styles.pair}>
                <Txt size={14} muted style={styles.words}>
                  {detail}
                </Txt>
                {!!subValue && (
                  <Txt size={14} muted align="right" style={styles.figure}>
                    {subValue}
                  </Txt>
                )}
              </View>
            )}
            {!!note && (
              <Txt size={14} muted>
                {note}
              </Txt>
            )}
          </View>
          {chevron && <Icon name="chevron-right" size={20} color={palette.muted} />}
        </Touch>
        {trailing}
      </View>
      {tags ? (
        <Shielded
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress?.()}
          style={[styles.tags, avatar && styles.pastAvatar]}
        >
          {tags}
        </Shielded>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  hairline: { borderBottomWidth: 1, borderColor: palette.hairline },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  main: { flex: 1, minHeight: 56, paddingVertical: space.sm },
  words: { flex: 1 },
  pair: { flexDirection: 'row', gap: space.sm },
  figure: { maxWidth: '65%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs, top: -2 },
  pastAvatar: { paddingLeft: AVATAR_SIZE + GAP },
}));
