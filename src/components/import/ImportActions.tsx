import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../styles/theme';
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
  bar: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center', gap: 0 },
});
