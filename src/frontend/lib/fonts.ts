import {useWindowDimensions} from 'react-native';

/** Embedded by the expo-font config plugin. */
export const FONTS = {
  regular: 'Pretendard-Regular',
  bold: 'Pretendard-SemiBold',
};

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
