import {spokenHour} from '../../core/wording/timeWords';
import {intlFor} from './intl';

test.each([
  [0, '00:00', '밤 12시'],
  [5, '05:00', '새벽 5시'],
  [8, '08:00', '아침 8시'],
  [11, '11:00', '오전 11시'],
  [12, '12:00', '낮 12시'],
  [15, '15:00', '오후 3시'],
  [20, '20:00', '저녁 8시'],
  [23, '23:00', '밤 11시'],
])('hour %i is said as %s, and %s', (hour, english, korean) => {
  expect(spokenHour(intlFor('en'), hour)).toBe(english);
  expect(spokenHour(intlFor('ko'), hour)).toBe(korean);
});
