import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import type { ActionName } from '../../domain/spreadsheet/editor/actions';
import { fontScaleLimits, radii } from '../../styles/theme';
import { Icon, Pressable, Text, type IconName } from '../common';

/** The narrowest window in which six captions fit in a row. They can grow with a wider one. */
const UNSCALED_WINDOW_WIDTH = 320;

const ICONS: Record<ActionName | 'more', IconName> = {
  cut: 'content-cut',
  copy: 'content-copy',
  paste: 'content-paste',
  clear: 'eraser',
  format: 'format-size',
  comment: 'comment-outline',
  sum: 'sigma',
  find: 'magnify',
  fillDown: 'arrow-expand-down',
  fillRight: 'arrow-expand-right',
  sortAscending: 'sort-alphabetical-ascending',
  sortDescending: 'sort-alphabetical-descending',
  insertRowAbove: 'table-row-plus-before',
  insertRowBelow: 'table-row-plus-after',
  deleteRows: 'table-row-remove',
  insertColumnLeft: 'table-column-plus-before',
  insertColumnRight: 'table-column-plus-after',
  deleteColumns: 'table-column-remove',
  fitColumns: 'arrow-expand-horizontal',
  freezeRow: 'pin-outline',
  unfreezeRow: 'pin-off-outline',
  freezeColumn: 'pin-outline',
  unfreezeColumn: 'pin-off-outline',
  more: 'dots-horizontal',
};

type ActionButtonProps = {
  name: ActionName | 'more';
  onPress(): void;
  style?: StyleProp<ViewStyle>;
};

/** An icon over a short caption. The accessible name is the action's full name. */
export function ActionButton({ name, onPress, style }: ActionButtonProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const label = t(`actions.${name}`);
  const captionScaleLimit = Math.min(
    Math.max(1, useWindowDimensions().width / UNSCALED_WINDOW_WIDTH),
    fontScaleLimits.chrome,
  );
  const color = name === 'deleteRows' || name === 'deleteColumns' ? 'error' : 'onSurface';
  return (
    <Pressable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={ICONS[name]} size={21} color={color} />
      <Text
        weight="medium"
        color={color === 'error' ? color : 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={captionScaleLimit}
        style={styles.caption}
      >
        {t([`captions.${name}`, `actions.${name}`], label)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
  caption: { fontSize: 11, lineHeight: 14 },
});
