import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 768;
const THREE_COLUMN_MIN_WIDTH = 1100;

/** 1 on a phone, 2 with the Inbox beside the open thread, 3 with the chat beside both. */
export function useColumnCount(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}
