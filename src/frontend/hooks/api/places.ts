import {keepPreviousData} from '@tanstack/react-query';
import * as v from 'valibot';
import {HOUR} from '../../../core/seoulTime';
import {PlaceSchema} from '../../../core/wire/outings';
import {usePassingResource} from './useResource';

export function usePlaceSearch(q: string) {
  return usePassingResource(
    {path: `/places?${new URLSearchParams({q})}`, schema: v.array(PlaceSchema)},
    {enabled: q !== '', staleTime: HOUR, placeholderData: keepPreviousData},
  );
}
