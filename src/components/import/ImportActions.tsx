import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { centeredColumn, spacing } from '../../styles/theme';
import { BottomBar, Button } from '../common';
import type { ButtonProps } from '../common/Button';

type ImportActionsProps = { action: ButtonProps; secondaryAction?: ButtonProps };

export function ImportActions({ action, secondaryAction }: ImportActionsProps): ReactElement {
  return (
    <BottomBar style={styles.bar}>
      <Button {...action} />
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { ...centeredColumn, gap: 0, paddingHorizontal: spacing.gutter },
});
