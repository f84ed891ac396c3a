import {choiceOfSlot, mapViewActions, NOW, useMapView} from './mapView';

test('the sheets skip the hours of a quick drag, but never confuse live with typical', () => {
  jest.useFakeTimers();
  const followed = [];
  useMapView.subscribe((view, before) => {
    if (view.followed !== before.followed) followed.push(view.followed.slot);
  });
  function drag(choices, msApart) {
    for (const choice of choices) {
      mapViewActions.dragTo(choice);
      jest.advanceTimersByTime(msApart);
    }
  }

  drag([1, 2, 3, 4].map(choiceOfSlot), 10);
  expect(followed).toEqual([1]);
  jest.advanceTimersByTime(200);
  drag([5, 6].map(choiceOfSlot), 200);
  drag([choiceOfSlot(7), NOW], 0);
  expect(followed).toEqual([1, 4, 5, 6, null]);
  jest.advanceTimersByTime(200);
  expect(useMapView.getState().followed).toBe(NOW);
});
