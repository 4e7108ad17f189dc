import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { NextStep } from './Notice';
import { Txt } from './Txt';

interface BlankProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  loading?: boolean;
  danger?: boolean;
  action?: NextStep;
}

/** Stands where content would be: nothing yet, still loading, or failed. */
export function Blank({ title, message, icon, loading, danger, action }: BlankProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.box}>
      {loading ? (
        <ActivityIndicator accessibilityLabel={title} />
      ) : (
        <Icon
          name={icon ?? (danger ? 'alert-circle-outline' : 'text-box-outline')}
          size={36}
          color={danger ? palette.danger : palette.muted}
        />
      )}
      <Txt semibold={!loading} muted={loading} align="center" role={danger ? 'alert' : undefined}>
        {title}
      </Txt>
      {!!message && (
        <Txt size={14} muted align="center">
          {message}
        </Txt>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.sm, paddingVertical: 32, paddingHorizontal: space.lg },
  action: { marginTop: space.sm, minWidth: 160, maxWidth: '100%' },
});
