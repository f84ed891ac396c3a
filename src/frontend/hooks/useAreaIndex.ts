import {useCallback, useEffect} from 'react';
import {areaIndexOf} from '../../core/placeSearch/areaIndex';
import type {SearchIndex} from '../../core/placeSearch/searchIndex';
import {useCity} from '../contexts/CityContext';
import type {Area} from '../lib/area';

const AFTER_OPENING_MS = 350;

const built = new WeakMap<Area[], SearchIndex<Area>>();

/** Gives the areas' search index, which is built once, between a page's opening and its first key. */
export function useAreaIndex(): () => SearchIndex<Area> {
  const {areas} = useCity();
  const areaIndex = useCallback(() => {
    const index = built.get(areas) ?? areaIndexOf(areas);
    built.set(areas, index);
    return index;
  }, [areas]);

  useEffect(() => {
    const timer = setTimeout(areaIndex, AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [areaIndex]);
  return areaIndex;
}
