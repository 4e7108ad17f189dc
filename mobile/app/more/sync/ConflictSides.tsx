import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Split, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import type { Conflict } from '@/src/offline/conflicts';
import { usePalette } from '@/src/theme';
import type { Described } from './words';

/** What both versions begin with, such as the supplier and the shift. The last two groups are always compared. */
export function sharedParts(mine: Described, theirs: Described): Described {
  const start = mine.slice(0, -2);
  const firstDifference = start.findIndex((group, index) => String(group) !== String(theirs[index]));
  return firstDifference < 0 ? start : start.slice(0, firstDifference);
}

/** Both versions next to each other, with the differences in bold. */
export function ConflictSides({ conflict, sides }: { conflict: Conflict; sides: [Described, Described] }): ReactNode {
  const skip = sharedParts(...sides).length;
  const theirs = sides[1].slice(skip).flat();
  const mine = conflict.deletes ? ['Deleted'] : sides[0].slice(skip).flat();
  return (
    <Split>
      <Side testID="mine" heading="Yours" lines={mine} others={theirs} />
      <Side
        testID="theirs"
        heading={conflict.author ? `By ${conflict.author}` : 'On the server'}
        lines={theirs}
        others={mine}
      />
    </Split>
  );
}

interface SideProps {
  heading: string;
  lines: string[];
  others: string[];
  testID: string;
}

function Side({ heading, lines, others, testID }: SideProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      testID={testID}
      style={{ flexGrow: 1, padding: space.md, borderRadius: corner.md, backgroundColor: palette.tile }}
    >
      <Txt size={14} muted numberOfLines={1}>
        {heading}
      </Txt>
      {lines.map((line, index) => (
        <Txt key={index} size={14} semibold={!others.includes(line)}>
          {line}
        </Txt>
      ))}
    </View>
  );
}
