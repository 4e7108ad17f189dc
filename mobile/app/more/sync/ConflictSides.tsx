import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Split, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import type { Conflict } from '@/src/offline/conflicts';
import { usePalette } from '@/src/theme';

/** What both versions begin with, such as the supplier and the shift. The last two parts are always compared. */
export function sharedParts({ myValues, theirValues }: Conflict): string[] {
  const mine = myValues.split(' · ').slice(0, -2);
  const theirs = theirValues.split(' · ').slice(0, -2);
  const firstDifference = mine.findIndex((part, index) => part !== theirs[index]);
  return firstDifference < 0 ? mine : mine.slice(0, firstDifference);
}

/** Both versions next to each other, with the differences in bold. */
export function ConflictSides({ conflict }: { conflict: Conflict }): ReactNode {
  const skip = sharedParts(conflict).length;
  const linesOf = (values: string): string[] => values.split(' · ').slice(skip).join(', ').split(', ');
  const theirs = linesOf(conflict.theirValues);
  const mine = conflict.deletes ? ['Deleted'] : linesOf(conflict.myValues);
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
