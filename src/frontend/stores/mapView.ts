import {create} from 'zustand';
import {CITY_HALL, type LatLng} from '../../core/geometry';
import {weekdayOf, type Slot} from '../../core/seoulTime';

/** "next" is the next 24 hours; a number is a weekday, with 0 for Sunday. */
export type Day = 'next' | number;

/** The hour itself is kept, not the thumb's place, so that passing time cannot move it. */
export type TimeChoice = {day: Day; slot: Slot | null};

export type Focus =
  {kind: 'city'} | {kind: 'area'; id: string} | {kind: 'point'; center: LatLng};

type MapView = TimeChoice & {
  playing: boolean;
  selectedId: string | null;
  /** Every area at the point that was tapped. */
  idsAtPoint: string[];
  /** What the map keeps in sight, until the user moves it. */
  focus: Focus | null;
  middle: LatLng;
};

/** What the map shows. It outlives a visit to another screen, but not the app. */
export const useMapView = create<MapView>(() => ({
  day: 'next',
  slot: null,
  playing: false,
  selectedId: null,
  idsAtPoint: [],
  focus: {kind: 'city'},
  middle: CITY_HALL,
}));

const set = useMapView.setState;

export const mapViewActions = {
  chooseTime: (choice: TimeChoice) => set({...choice, playing: false}),
  showSlot: (slot: Slot) => set({day: weekdayOf(slot), slot, playing: false}),
  returnToNow: () => set({day: 'next', slot: null, playing: false}),
  playAt: (choice: TimeChoice) => set({...choice, playing: true}),
  stopPlaying: () => set({playing: false}),
  select: (id: string, idsAtPoint: string[]) =>
    set({selectedId: id, idsAtPoint, focus: {kind: 'area', id}}),
  deselect: () =>
    set(({focus}) => ({
      selectedId: null,
      focus: focus?.kind === 'area' ? null : focus,
    })),
  look: (focus: Focus) => set({focus}),
  releaseFocus: () => set({focus: null}),
  settleAt: (middle: LatLng) => set({middle}),
};
