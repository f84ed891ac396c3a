import type {Ref} from 'react';
import type {View} from 'react-native';
import {useTimeline} from './useTimeline';

type UseShownStop = (write: (element: HTMLElement, stop: number) => void) => {
  stop: number;
  ref?: Ref<View>;
};

/** The thumb's stop, for one view that shows it. A phone renders that view on each step. */
export const useShownStop: UseShownStop = () => ({stop: useTimeline('stop')});
