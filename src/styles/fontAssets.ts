import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  [fontFamilies.extrabold]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
  [fontFamilies.italic]: require('../../assets/fonts/Inter-Italic.ttf'),
  [fontFamilies.boldItalic]: require('../../assets/fonts/Inter-BoldItalic.ttf'),
  ...MaterialCommunityIcons.font,
};
