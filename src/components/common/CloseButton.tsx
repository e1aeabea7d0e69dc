import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

/** The small cross that closes, dismisses or cancels something. */
export function CloseButton(props: Omit<IconButtonProps, 'icon'>): ReactElement {
  return <IconButton icon="close" iconSize={20} color="onSurfaceVariant" {...props} />;
}
