import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorCommand } from '../../../domain/spreadsheet/editor/editorState';
import type { Direction } from '../../../domain/spreadsheet/editor/selection';
import { KeyRows, type KeyProps } from './Key';

const JUMP_DIRECTIONS = ['left', 'up', 'down', 'right'] as const;

type NavigationKeysProps = { onCommand(command: EditorCommand): void; onClear(): void };

export function NavigationKeys({ onCommand, onClear }: NavigationKeysProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const [isExtending, setIsExtending] = useState(false);

  const createArrowKey = (direction: Direction): KeyProps => ({
    label: t(`keys.move.${direction}`),
    icon: `arrow-${direction}`,
    isRepeating: true,
    onPress: () => onCommand({ type: 'move', direction, isExtending }),
  });
  const createJumpKey = (direction: Direction): KeyProps => ({
    label: t(`keys.jump.${direction}`),
    icon: `arrow-collapse-${direction}`,
    tone: 'accent',
    onPress: () => onCommand({ type: 'move', direction, isExtending, isJump: true }),
  });

  const rows: KeyProps[][] = [
    [
      {
        label: t('keys.extendSelection'),
        caption: t('keys.extend'),
        icon: 'selection-drag',
        tone: 'accent',
        isSelected: isExtending,
        onPress: () => setIsExtending(!isExtending),
      },
      createArrowKey('up'),
      {
        label: t('actions.clear'),
        caption: t('actions.clear'),
        icon: 'eraser',
        tone: 'accent',
        onPress: onClear,
      },
    ],
    [createArrowKey('left'), createArrowKey('down'), createArrowKey('right')],
    JUMP_DIRECTIONS.map(createJumpKey),
    [
      {
        label: t('keys.nextCell'),
        caption: t('keys.nextCell'),
        icon: 'keyboard-tab',
        onPress: () => onCommand({ type: 'nextCell' }),
      },
      {
        label: t('keys.nextRow'),
        caption: t('keys.nextRow'),
        icon: 'keyboard-return',
        tone: 'primary',
        onPress: () => onCommand({ type: 'nextRow' }),
      },
    ],
  ];
  return <KeyRows rows={rows} />;
}
