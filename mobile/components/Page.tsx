import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, corner, floatingButtonSize, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardRoom } from './KeyboardRoom';
import type { NextStep } from './Notice';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { Touch } from './Touch';
import { useKeyboardOpen } from './useKeyboardOpen';
import { useRefreshControl } from './useRefreshControl';

/** An app-wide notice, drawn under the header of every page. Provide null when there is none. */
export const PageBanner = createContext<ReactNode>(null);

/** The room that a list leaves after its last row, so that the floating button covers nothing. */
export const ListEndRoom = createContext(space.page);

interface PageProps extends PageHeaderProps {
  /** Tabs, search or filters that stay under the header. */
  above?: ReactNode;
  /** False when the child is a RowList, which scrolls and pads itself. */
  scroll?: boolean;
  /** Centres short content between top and bottom. */
  centred?: boolean;
  onRefresh?: () => unknown;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A plus in the header, where it covers no row. */
  add?: NextStep;
  /** The round floating plus, kept for adding a collection. */
  fab?: NextStep;
  children?: ReactNode;
}

export function Page({
  above,
  scroll = true,
  centred,
  onRefresh,
  footer,
  add,
  actions,
  fab,
  children,
  ...header
}: PageProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const banner = useContext(PageBanner);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const keyboardOpen = useKeyboardOpen();
  const refreshControl = useRefreshControl(onRefresh);
  const endRoom = fab ? floatingButtonSize + 2 * space.page : space.page;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs || keyboardOpen ? 0 : insets.bottom,
  };

  return (
    <KeyboardRoom style={[styles.fill, { backgroundColor: palette.page }]}>
      <View style={[styles.fill, safeArea]}>
        <PageHeader
          {...header}
          actions={
            add ? (
              <>
                {actions}
                <IconButton filled icon="plus" {...add} />
              </>
            ) : (
              actions
            )
          }
        />
        {banner || above ? (
          <View style={styles.above}>
            {banner}
            {above}
          </View>
        ) : null}
        <View style={[styles.fill, centredColumn]}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.body, { paddingBottom: endRoom }, centred && styles.centred]}
            >
              {children}
            </ScrollView>
          ) : (
            <ListEndRoom value={endRoom}>{children}</ListEndRoom>
          )}
          {fab && <RoundButton {...fab} />}
        </View>
        {footer ? (
          <View style={{ borderTopWidth: 1, borderColor: palette.hairline }}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardRoom>
  );
}

function RoundButton({ label, onPress }: NextStep): ReactNode {
  const palette = usePalette();
  // A browser keeps the other tabs in the page, where two buttons would answer to one name.
  const name = useIsFocused() ? label : undefined;
  return (
    <Touch aria-label={name} onPress={onPress} style={[styles.fab, { backgroundColor: palette.action }]}>
      <Icon name="plus" size={28} color={palette.onFill} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: {
    ...centredColumn,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    gap: space.sm,
  },
  body: { padding: space.page, gap: space.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  footer: { ...centredColumn, paddingHorizontal: space.page, paddingVertical: 10, gap: space.sm },
  // In the middle, since a row has its number at the left and its amount at the right.
  fab: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: space.page,
    width: floatingButtonSize,
    height: floatingButtonSize,
    borderRadius: corner.pill,
    alignItems: 'center',
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.25)',
  },
});
