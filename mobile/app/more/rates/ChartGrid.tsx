import { READING_NAMES, showChartCell, showGrouped, t, toFixed, type RateChart } from '@dairy/domain';
import span from 'lodash/range';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Txt } from '@/components';
import { corner, maxFontScale, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';

/** Half a row shows that there is more below. */
const ROWS_IN_VIEW = 7.5;
/** Drawn on each side of the view, so that a flick meets no blank cells. */
const SPARE_CELLS = 3;

function inView(first: number, showing: number, count: number): number[] {
  // A shorter chart may have replaced the one that was scrolled.
  const start = Math.min(first, count - 1);
  return span(Math.max(0, start - SPARE_CELLS), Math.min(count, start + Math.ceil(showing) + SPARE_CELLS));
}

/** Fat down and the second reading across, with both headings held in place. Only the cells in view are drawn, out of up to 20,000. */
export function ChartGrid({ chart }: { chart: RateChart }): ReactNode {
  const { fat, rates } = chart;
  const second = chart.snf ?? chart.clr;
  const secondName = t(READING_NAMES[chart.clr ? 'clr' : 'snf']);
  const count = second?.length ?? 1;
  const palette = usePalette();
  const screen = useWindowDimensions();
  const zoom = Math.min(screen.fontScale, maxFontScale);
  const [room, setRoom] = useState(0);
  const [firstRow, setFirstRow] = useState(0);
  const [firstColumn, setFirstColumn] = useState(0);
  const headings = useRef<ScrollView>(null);

  const height = 34 * zoom;
  const side = { width: 76 * zoom, backgroundColor: palette.tile };
  const width = Math.max(68 * zoom, Math.floor(room / count));
  const rows = inView(firstRow, ROWS_IN_VIEW, fat.length);
  const columns = inView(firstColumn, screen.width / width, count);
  const cell = (row: number, column: number, text: string, label: string, isHeading = false): ReactNode => (
    <Txt
      key={`${row} ${column}`}
      size={14}
      semibold={isHeading}
      align="right"
      aria-label={label}
      style={[styles.cell, { top: row * height, left: column * width, width, lineHeight: height / zoom }]}
    >
      {text}
    </Txt>
  );

  return (
    <View testID="chart-grid" style={[styles.frame, { borderColor: palette.hairline }]}>
      <View style={[styles.line, { alignItems: 'center', backgroundColor: palette.tile }]}>
        <View style={[side, styles.centred]}>
          <Txt size={14} muted align="center">
            {second ? `${t('Fat')} \\ ${secondName}` : t('Fat')}
          </Txt>
        </View>
        <ScrollView
          ref={headings}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        >
          <View style={{ width: width * count, height }}>
            {columns.map((column) => {
              const step = second ? toFixed(second[column]!, 1) : t('Rate');
              return cell(0, column, step, second ? `${secondName} ${step}` : step, true);
            })}
          </View>
        </ScrollView>
      </View>
      <ScrollView
        testID="chart-rows"
        nestedScrollEnabled
        style={{ height: height * Math.min(fat.length, ROWS_IN_VIEW) }}
        contentContainerStyle={[styles.line, { height: height * fat.length }]}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setFirstRow(Math.floor(nativeEvent.contentOffset.y / height))}
      >
        <View style={side}>
          {rows.map((row) => (
            <View key={row} style={[styles.fat, styles.centred, { top: row * height, height }]}>
              <Txt size={14} semibold>
                {toFixed(fat[row]!, 1)}
              </Txt>
            </View>
          ))}
        </View>
        <ScrollView
          testID="chart-columns"
          horizontal
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            headings.current?.scrollTo({ x: contentOffset.x, animated: false });
            setFirstColumn(Math.floor(contentOffset.x / width));
          }}
        >
          <View style={{ width: width * count }}>
            {rows.flatMap((row) =>
              columns.map((column) => {
                const rate = rates[row]![column];
                return cell(row, column, rate ? showGrouped(rate) : '—', showChartCell(chart, row, column));
              }),
            )}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: corner.md, overflow: 'hidden' },
  line: { flexDirection: 'row' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  fat: { position: 'absolute', left: 0, right: 0 },
  cell: { position: 'absolute', paddingRight: space.md },
});
