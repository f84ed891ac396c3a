import {useEffect} from 'react';
import {useCity} from '../contexts/CityContext';
import {starActions, useStars} from '../stores/stars';

/** Writes down each star's name while the city still lists its place. */
export function useStarNames() {
  const {areasById} = useCity();
  const stars = useStars(state => state.stars);
  useEffect(() => starActions.keepNames(areasById), [areasById, stars]);
}
