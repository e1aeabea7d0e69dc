import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Rectangle } from '../../../domain/spreadsheet/gridGeometry';
import { MAX_CELL_FONT_SCALE } from '../../../domain/spreadsheet/valueFitting';
import type { RangeOutline } from './gridScene';
import type { GridStyles } from './gridStyles';

type RangeOutlineViewProps = { outline: RangeOutline; frame: Rectangle; styles: GridStyles };

export function RangeOutlineView({ outline, frame, styles }: RangeOutlineViewProps): ReactElement {
  const { color, borderWidth, isDashed, draftText } = outline;
  return (
    <View
      aria-hidden
      style={[
        styles.outline,
        frame,
        { borderWidth, borderColor: color, borderStyle: isDashed ? 'dashed' : 'solid' },
      ]}
    >
      {draftText !== undefined && (
        <View style={styles.draft}>
          <Text
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.text}
          >
            {draftText}
          </Text>
        </View>
      )}
    </View>
  );
}
