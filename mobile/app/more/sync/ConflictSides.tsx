import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Split, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import type { Described } from './words';

export interface Version {
  heading: string;
  facts: Described;
  /** Stands in place of the facts, for a version that is deleted or was never there. */
  gone?: string;
}

/** What both versions begin with, such as the supplier and the shift. The last two groups are always compared. */
export function sharedFacts(mine: Version, theirs: Version): Described {
  if (theirs.gone) return mine.facts.slice(0, -2);
  const start = mine.facts.slice(0, -2);
  const firstDifference = start.findIndex((group, index) => String(group) !== String(theirs.facts[index]));
  return firstDifference < 0 ? start : start.slice(0, firstDifference);
}

/** Both versions next to each other, less what they share, with the differences in bold. */
export function ConflictSides({ mine, theirs }: { mine: Version; theirs: Version }): ReactNode {
  const skip = sharedFacts(mine, theirs).length;
  const linesOf = ({ facts, gone }: Version): string[] => (gone ? [gone] : facts.slice(skip).flat());
  return (
    <Split>
      <Side testID="mine" heading={mine.heading} lines={linesOf(mine)} others={linesOf(theirs)} />
      <Side testID="theirs" heading={theirs.heading} lines={linesOf(theirs)} others={linesOf(mine)} />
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
