import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

export type MenuItem = ListRowProps & { icon?: IconName };

export function MenuGroup({ title, items }: { title?: string; items: readonly MenuItem[] }): ReactNode {
  const palette = usePalette();
  return (
    <Column gap={space.sm}>
      {!!title && <Heading title={title} />}
      <View
        style={{ borderWidth: 1, borderColor: palette.hairline, borderRadius: corner.lg, paddingHorizontal: space.md }}
      >
        {items.map(({ icon, ...row }, index) => (
          <ListRow
            key={row.title}
            avatar={icon && { icon, danger: row.danger }}
            chevron={!!row.onPress}
            hairline={index < items.length - 1}
            {...row}
          />
        ))}
      </View>
    </Column>
  );
}
