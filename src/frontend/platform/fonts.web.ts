import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';

// The system's typeface serves until these have loaded, and if they fail.
export const FONTS = {
  regular: 'Pretendard-Regular, system-ui, sans-serif',
  bold: 'Pretendard-SemiBold, system-ui, sans-serif',
};

/** The weight keeps the system's typeface bold while it stands in. */
export const fontStyle = (fontFamily: string) => ({
  fontFamily,
  fontWeight: fontFamily === FONTS.bold ? '600' : '400',
});

/** Both are added at once, so that the page's text moves only once. */
export async function loadFonts() {
  const faces = await Promise.all([
    new FontFace('Pretendard-Regular', `url(${regular})`).load(),
    new FontFace('Pretendard-SemiBold', `url(${bold})`, {weight: '600'}).load(),
  ]);
  faces.forEach(face => document.fonts.add(face));
}
