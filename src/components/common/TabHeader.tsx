import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, spacing, useStyles } from '../../styles/theme';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Gives the title row's space to the content, on a phone in landscape. */
  isTitleHidden?: boolean;
  /** Shown under the title, for example a search field. */
  children?: ReactNode;
}

/** The large header of a tab's screen. */
export function TabHeader({
  title,
  subtitle,
  actions,
  isTitleHidden,
  children,
}: TabHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, isTitleHidden && styles.hidden]}>
        <View style={styles.titles}>
          <Text role="heading" variant="screenTitle" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && <Subtitle>{subtitle}</Subtitle>}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  header: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 50 },
  hidden: { display: 'none' },
  titles: { flex: 1 },
}));
