import { t } from '@dairy/domain';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { memo, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { centredColumn, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

export interface PageHeaderProps {
  /** A page without a title has no header. */
  title?: string;
  subtitle?: string;
  /** Icon buttons or tags, at the right. */
  actions?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
}

/** `canGoBack()` is no guide: it is true on a tab's first page too, where back means the first tab. */
function useStackBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  return state?.type === 'stack' && state.routes[0]?.key !== route?.key ? () => navigation?.goBack() : undefined;
}

export const PageHeader = memo(function PageHeader({ title, subtitle, actions, onBack }: PageHeaderProps): ReactNode {
  const palette = usePalette();
  const stackBack = useStackBack();
  const back = onBack ?? stackBack;
  if (!title) return null;
  return (
    <View style={{ borderBottomWidth: 1, borderColor: palette.hairline }}>
      <View style={[styles.bar, { paddingLeft: back ? 0 : space.page }]}>
        {back && <IconButton icon="chevron-left" label={t('Back')} onPress={back} />}
        <View style={styles.titles}>
          <Txt role="heading" size={20} semibold numberOfLines={2}>
            {title}
          </Txt>
          {!!subtitle && (
            <Txt size={14} muted numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.subtitle}>
              {subtitle}
            </Txt>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { ...centredColumn, flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingRight: space.sm },
  titles: { flex: 1, paddingVertical: 6 },
  subtitle: { marginTop: -3 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '60%' },
});
