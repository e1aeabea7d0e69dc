import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, useStyles } from '../../styles/theme';

/** The bar at the top of a sheet that can be dragged. */
export function SheetHandle(): ReactElement {
  return <View style={useStyles(createStyles).handle} />;
}

const createStyles = defineStyles(({ colors }) => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.outlineVariant,
  },
}));
