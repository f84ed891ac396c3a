import {create} from 'zustand';
import {CITY_HALL, type LatLng} from '../../core/geometry';
import {hoursUntil, weekdayOf, type Slot} from '../../core/seoulTime';

/** "next" is the next 24 hours; a number is a weekday, with 0 for Sunday. */
export type Day = 'next' | number;

/** The hour itself is kept, not the thumb's place, so that passing time cannot move it. */
export type TimeChoice = {day: Day; slot: Slot | null};

export const NOW: TimeChoice = {day: 'next', slot: null};

/** An hour, on the track of its weekday. */
export function choiceOfSlot(slot: Slot): TimeChoice {
  return {day: weekdayOf(slot), slot};
}

/** How far ahead the choice is, while it is one of the next 24 hours. */
export function hoursAheadIn(
  {day, slot}: TimeChoice,
  nowSlot: Slot,
): number | undefined {
  if (day !== 'next' || slot === null) return undefined;
  const ahead = hoursUntil(slot, nowSlot);
  return ahead >= 1 && ahead <= 24 ? ahead : undefined;
}

export type Focus =
  {kind: 'city'} | {kind: 'area'; id: string} | {kind: 'point'; center: LatLng};

type MapView = TimeChoice & {
  /** The choice as the sheets show it, which lags behind a dragged thumb. */
  followed: TimeChoice;
  /** Only a day was picked, so Play starts at its beginning. */
  wholeDay: boolean;
  playing: boolean;
  selectedId: string | null;
  /** Every area at the point that was tapped. */
  idsAtPoint: string[];
  /** What the map keeps in sight, until the user moves it. */
  focus: Focus | null;
  middle: LatLng;
  /** The user is going through the strip's places, so the strip keeps them. */
  comparing: boolean;
};

/** What the map shows. It outlives a visit to another screen, but not the app. */
export const useMapView = create<MapView>(() => ({
  ...NOW,
  followed: NOW,
  wholeDay: false,
  playing: false,
  selectedId: null,
  idsAtPoint: [],
  focus: {kind: 'city'},
  middle: CITY_HALL,
  comparing: false,
}));

const set = useMapView.setState;

/** Words that change faster than this cannot be read, and rendering them would hold up the thumb. */
const QUICK_STEP_MS = 150;
const FRAME_MS = 16;
let draggedAt = -Infinity;
let following: ReturnType<typeof setTimeout> | undefined;

function choose(
  choice: TimeChoice,
  how?: Partial<Pick<MapView, 'wholeDay' | 'playing' | 'followed'>>,
) {
  clearTimeout(following);
  set({...choice, followed: choice, wholeDay: false, playing: false, ...how});
}

function select(id: string, idsAtPoint: string[], comparing: boolean) {
  set({selectedId: id, idsAtPoint, focus: {kind: 'area', id}, comparing});
}

export const mapViewActions = {
  chooseTime: (choice: TimeChoice) => choose(choice),
  chooseDay: (choice: TimeChoice) => choose(choice, {wholeDay: true}),
  dragTo(choice: TimeChoice) {
    const {followed} = useMapView.getState();
    // Typical colours must never stand under the live map's label, nor the reverse.
    if (choice.slot === null || followed.slot === null) return choose(choice);
    choose(choice, {followed});
    const quick = performance.now() - draggedAt < QUICK_STEP_MS;
    draggedAt = performance.now();
    following = setTimeout(
      () => set({followed: choice}),
      quick ? QUICK_STEP_MS : FRAME_MS,
    );
  },
  showSlot: (slot: Slot) => choose(choiceOfSlot(slot)),
  returnToNow: () => choose(NOW),
  playAt: (choice: TimeChoice) => choose(choice, {playing: true}),
  stopPlaying: () => set({playing: false}),
  select: (id: string, idsAtPoint: string[]) => select(id, idsAtPoint, false),
  compare: (id: string, idsAtPoint: string[]) => select(id, idsAtPoint, true),
  deselect: () =>
    set(({focus}) => ({
      selectedId: null,
      focus: focus?.kind === 'area' ? null : focus,
    })),
  look: (focus: Focus) => set({focus, comparing: false}),
  releaseFocus: () => set({focus: null, comparing: false}),
  settleAt: (middle: LatLng) => set(view => (view.comparing ? view : {middle})),
};
