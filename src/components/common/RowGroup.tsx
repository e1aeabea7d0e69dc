import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, spacing, useStyles } from '../../styles/theme';
import { Card } from './Card';
import { ROW_TILE_SIZE } from './Row';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  label?: string;
  count?: number;
  /** The width of each row's leading element, which the dividers are inset by. */
  leadingWidth?: number;
  children: ReactNode;
}

/** Rows in one card, with inset dividers, under an optional section label. */
export function RowGroup({
  label,
  count,
  leadingWidth = ROW_TILE_SIZE,
  children,
}: RowGroupProps): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {label !== undefined && <SectionLabel label={label} count={count} />}
      <Card style={styles.card}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && (
              <View style={[styles.divider, { marginLeft: leadingWidth + 2 * spacing.md }]} />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
