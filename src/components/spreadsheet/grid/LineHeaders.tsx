import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getDefaultLineId, type AxisName } from '../../../domain/sheetAxis';
import { listIndexes, type GridRange } from '../../../domain/spreadsheet';
import { getSelectedRange } from '../../../domain/spreadsheet/editor/selection';
import { getRectangle } from '../../../domain/spreadsheet/gridGeometry';
import { i18n } from '../../../locales';
import { hasShiftKey } from '../keyPress';
import type { GridScene } from './gridScene';
import { COLUMN_HEADER_HEIGHT, ROW_HEADER_WIDTH, type GridStyles } from './gridStyles';

type HeaderPressHandler = (axis: AxisName, index: number, isExtending: boolean) => void;

type LineHeaderProps = {
  axis: AxisName;
  index: number;
  offset: number;
  length: number;
  /** `touched` lines have selected cells, and `selected` ones are selected whole. */
  state: 'idle' | 'touched' | 'selected';
  onPress: HeaderPressHandler;
  styles: GridStyles;
};

const LineHeader = memo(function LineHeader(props: LineHeaderProps): ReactElement {
  const { axis, index, offset, length, state, onPress, styles } = props;
  const label = getDefaultLineId(axis, index);
  const frame =
    axis === 'rows'
      ? { top: offset, width: ROW_HEADER_WIDTH, height: length }
      : { left: offset, width: length, height: COLUMN_HEADER_HEIGHT };
  return (
    <Pressable
      role="button"
      tabIndex={-1}
      aria-label={i18n.t(`spreadsheet:grid.${axis}`, { label })}
      aria-selected={state === 'selected'}
      onPress={(event) => onPress(axis, index, hasShiftKey(event))}
      style={[styles.header, state !== 'idle' && styles[`${state}Header`], frame]}
    >
      <Text
        maxFontSizeMultiplier={1.2}
        style={[styles.headerText, state !== 'idle' && styles[`${state}HeaderText`]]}
      >
        {label}
      </Text>
    </Pressable>
  );
});

type LineHeadersProps = {
  scene: GridScene;
  axis: AxisName;
  /** The pane that the headers label, and its mounted part. */
  range: GridRange;
  mountedRange: GridRange;
  onPress: HeaderPressHandler;
  children?: ReactNode;
};

export function LineHeaders({
  scene,
  axis,
  range,
  mountedRange,
  onPress,
  children,
}: LineHeadersProps): ReactElement {
  const { geometry, styles, marks } = scene;
  const [first, last, start, length] =
    axis === 'rows'
      ? (['top', 'bottom', 'top', 'height'] as const)
      : (['left', 'right', 'left', 'width'] as const);
  const pane = getRectangle(geometry, range);
  const selectedRange = marks.selection && getSelectedRange(marks.selection, geometry);
  const isWhole = marks.selection?.kind === axis || marks.selection?.kind === 'sheet';
  const extent =
    axis === 'rows'
      ? { width: ROW_HEADER_WIDTH, height: pane.height }
      : { width: pane.width, height: COLUMN_HEADER_HEIGHT };

  return (
    <View style={extent}>
      {listIndexes(mountedRange[first], mountedRange[last]).map((index) => {
        const line = getRectangle(geometry, { ...range, [first]: index, [last]: index });
        const isSelected =
          selectedRange && index >= selectedRange[first] && index <= selectedRange[last];
        const selectedState = isWhole ? 'selected' : 'touched';
        return (
          <LineHeader
            key={index}
            axis={axis}
            index={index}
            offset={line[start] - pane[start]}
            length={line[length]}
            state={isSelected ? selectedState : 'idle'}
            onPress={onPress}
            styles={styles}
          />
        );
      })}
      {children}
    </View>
  );
}
