import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** Not exported from the theme's index, which Node scripts import without an asset bundler. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: require('../../../assets/fonts/Nunito-Regular.ttf'),
  [FONT_FAMILIES.semiBold]: require('../../../assets/fonts/Nunito-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../../assets/fonts/Nunito-Bold.ttf'),
  [FONT_FAMILIES.extraBold]: require('../../../assets/fonts/Nunito-ExtraBold.ttf'),
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
