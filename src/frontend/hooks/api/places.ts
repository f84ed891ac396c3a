import {keepPreviousData} from '@tanstack/react-query';
import {HOUR} from '../../../core/seoulTime';
import {API} from '../../../core/wire/api';
import {resourceOf} from '../../services/resources';
import {usePassingResource} from './useResource';

export function usePlaceSearch(q: string) {
  return usePassingResource(resourceOf(API.places, {q}), {
    enabled: q !== '',
    staleTime: HOUR,
    placeholderData: keepPreviousData,
  });
}
