import {romanize} from 'es-hangul';

export type Names = {name: string; nameKo: string};
export type Named = Names & {shortName?: string; shortNameKo?: string};

/** Sites have no short names, nor has a reply that an older release cached. */
export function shortNamesOf(place: Named): Names {
  return {
    name: place.shortName ?? place.name,
    nameKo: place.shortNameKo ?? place.nameKo,
  };
}

/** "경주 불국사" reads "Gyeongju Bulguksa". What is not Hangul stays as it is. */
export function romanised(korean: string): string {
  return korean.replace(/[가-힣]+/g, word =>
    romanize(word).replace(/^./, first => first.toUpperCase()),
  );
}
