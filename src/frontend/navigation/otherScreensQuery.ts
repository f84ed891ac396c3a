import {queryOptions} from '@tanstack/react-query';
import {ServerUnreachable} from '../lib/failures';

/** A query rather than `lazy`, which never tries again after a failure. */
export const OTHER_SCREENS = queryOptions({
  queryKey: ['otherScreens'],
  queryFn: () =>
    import('./otherScreens').catch(error => {
      throw error.name === 'AsyncRequireError'
        ? new ServerUnreachable()
        : error;
    }),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});
