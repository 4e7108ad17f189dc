import { showDay, showRange, t, type Day } from '@dairy/domain';
import maxBy from 'lodash/maxBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Inline } from './Layout';
import { Txt } from './Txt';

interface DayBarsProps {
  /** What is measured, such as `Litres per day`. */
  label: string;
  /** Oldest first, with a zero for each empty day. */
  days: readonly { day: Day; value: number }[];
  format: (value: number) => string;
}

const chartHeight = 72;

export function DayBars({ label, days, format }: DayBarsProps): ReactNode {
  const palette = usePalette();
  const peak = maxBy(days, 'value');
  if (!peak) return null;
  const range = { from: days[0]!.day, to: days.at(-1)!.day };
  const summary =
    peak.value > 0
      ? t('Highest {{value}} on {{day, day}}', { value: format(peak.value), day: peak.day })
      : t('Nothing in these days');
  return (
    <View accessible role="img" aria-label={`${label}, ${showRange(range)}. ${summary}`} style={{ gap: space.xs }}>
      <Txt size={14} muted>
        {summary}
      </Txt>
      <View style={[styles.chart, { borderColor: palette.hairline }]}>
        {days.map(({ day, value }) => (
          <View key={day} style={styles.slot}>
            {value > 0 && (
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(2, (chartHeight * value) / peak.value),
                    backgroundColor: day === peak.day ? palette.action : palette.outline,
                  },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <Inline spread wrap>
        <Txt size={14} muted>
          {showDay(range.from)}
        </Txt>
        {days.length > 1 && (
          <Txt size={14} muted>
            {showDay(range.to)}
          </Txt>
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', height: chartHeight + 1, borderBottomWidth: 1 },
  slot: { flex: 1, alignItems: 'center' },
  bar: { width: '70%', maxWidth: 32, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
