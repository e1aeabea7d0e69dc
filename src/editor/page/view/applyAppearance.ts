import type { PageSettings } from '../../protocol';

const BASE_FONT_SIZE = 16;

export function applyAppearance({
  colors,
  fontScale,
  isDark,
  isEditable,
  labels,
}: PageSettings): void {
  const { style, classList } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  style.setProperty('--placeholder', JSON.stringify(labels.placeholder));
  style.fontSize = `${BASE_FONT_SIZE * fontScale}px`;
  style.colorScheme = isDark ? 'dark' : 'light';
  classList.toggle('read-only', !isEditable);
}
