import { memo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { encode } from 'uqr';

const MOST_WIDTH = 260;

/** Black on white in both themes, as cameras expect. */
export const QrCode = memo(function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { border: 4 });
  // Whole pixels, or hairlines show between the squares.
  const unit = Math.floor((MOST_WIDTH * PixelRatio.get()) / size) / PixelRatio.get();
  const darkRuns = data.flatMap((row, top) =>
    Array.from(row.map(Number).join('').matchAll(/1+/g), ({ index, 0: run }) => (
      <View
        key={`${top} ${index}`}
        style={{
          position: 'absolute',
          top: top * unit,
          left: index * unit,
          width: run.length * unit,
          height: unit,
          backgroundColor: 'black',
        }}
      />
    )),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size * unit, height: size * unit, alignSelf: 'center', backgroundColor: 'white' }}
    >
      {darkRuns}
    </View>
  );
});
