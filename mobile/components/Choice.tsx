import { t } from '@dairy/domain';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Labelled, type LabelledProps } from './Labelled';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface ChoiceProps<Value> extends LabelledProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Segments are a form's field. Tabs and scrolling chips show no label. */
  variant?: 'segments' | 'tabs' | 'chips';
  disabled?: boolean;
}

/** `labels` are English, and come out translated. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: t(labels[value]) }));
}

export function Choice<Value extends string | number>({
  options,
  value,
  onChange,
  variant = 'segments',
  disabled,
  ...labels
}: ChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  const tabs = variant === 'tabs';
  const chips = variant === 'chips';
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  /** A screen can open on a chip that lies past its edge, such as "This month". */
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const beyond = layout.x + layout.width + space.page - width;
    if (beyond > 0) scroller.current?.scrollTo({ x: beyond, animated: false });
  }

  const items = options.map((option) => {
    const chosen = option.value === value;
    const face = tabs
      ? [styles.tab, { borderColor: chosen ? palette.action : 'transparent' }]
      : [
          styles.pill,
          chips ? styles.chip : styles.segment,
          { backgroundColor: chosen ? palette.action : palette.tile },
        ];
    return (
      <Touch
        key={option.value}
        aria-label={option.label}
        {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        onLayout={chips && chosen ? reveal : undefined}
        style={!chips && styles.share}
      >
        <View style={face}>
          <Txt
            size={14}
            semibold={chosen}
            muted={!chosen}
            color={chosen && !tabs ? palette.onFill : undefined}
            align="center"
          >
            {option.label}
          </Txt>
        </View>
      </Touch>
    );
  });

  return (
    <Labelled hideLabel={variant !== 'segments'} {...labels}>
      <View
        role={tabs ? 'tablist' : 'radiogroup'}
        aria-label={labels.label}
        style={
          chips
            ? styles.bleed
            : [
                styles.row,
                tabs
                  ? { borderBottomWidth: 1, borderColor: palette.hairline }
                  : [styles.track, { backgroundColor: palette.tile }],
              ]
        }
      >
        {chips ? (
          <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}
          >
            {items}
          </ScrollView>
        ) : (
          items
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { borderRadius: 24 },
  share: { flexGrow: 1 },
  pill: { borderRadius: corner.pill, justifyContent: 'center' },
  segment: { minHeight: 42, margin: 3, paddingHorizontal: space.sm },
  tab: { flexGrow: 1, justifyContent: 'center', borderBottomWidth: 2, marginBottom: -1, paddingHorizontal: space.sm },
  chip: { minHeight: 36, paddingHorizontal: space.page },
  // Chips scroll to the screen's edge, past the page's padding.
  bleed: { marginHorizontal: -space.page },
  chips: { gap: 6, paddingHorizontal: space.page },
});
