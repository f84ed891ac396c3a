import {romanize} from 'es-hangul';

// es-hangul spells words as they are spoken, but a name keeps its h (Mukho, not Muko) and gains
// no n before i or y (Seongsanilchulbong). Romanising either side of such a seam apart does that.
const SEAM = /([ᆨᆮᆸ](?=ᄒ)|[ᆫᆷᆼ](?=ᄋ[ᅣᅧᅭᅲᅵ]))/g;

/** The tourism body's [유네스코 세계유산] is no part of a name, and says nothing when spelt out. */
const LISTING = / ?\[유네스코[^\]]*\]/;

function romanisedWord(word: string): string {
  const parts = word.normalize('NFD').replace(SEAM, '$1 ').normalize('NFC');
  const latin = romanize(parts).replaceAll(' ', '');
  return latin.charAt(0).toUpperCase() + latin.slice(1);
}

/** "경주 불국사" reads "Gyeongju Bulguksa". What is not Hangul stays as it is. */
export function romanised(korean: string): string {
  return korean
    .replace(LISTING, '')
    .replace(/([\w)\]])(?=[가-힣])|([가-힣])(?=[\w([])/g, '$& ')
    .replace(/[가-힣]+/g, romanisedWord);
}
