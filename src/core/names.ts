export type Names = {name: string; nameKo: string};
export type Named = Names & {shortName?: string; shortNameKo?: string};

/** Sites have no short names, nor has a reply that an older release cached. */
export function shortNamesOf(place: Named): Names {
  return {
    name: place.shortName ?? place.name,
    nameKo: place.shortNameKo ?? place.nameKo,
  };
}
