/** Embedded by the expo-font config plugin. */
export const FONTS = {
  regular: 'Pretendard-Regular',
  bold: 'Pretendard-SemiBold',
};

export const fontStyle = (fontFamily: string) => ({fontFamily});
