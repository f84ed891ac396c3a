import {dayShapeOf} from '../../core/dayShape';
import {slotOf} from '../../core/seoulTime';
import {typicalOf} from '../../core/typical';
import {intlFor} from './intl';
import {daySentence, steadinessText} from './typicalWords';

const PALACE = {closedWeekdays: [2]};

/** A score for each hour, or a dot where there is not enough data. */
function sentence(scores, {gate = null, day = 6, language = 'en'} = {}) {
  const week = [...scores.repeat(7)].map(score =>
    score === '.' ? null : typicalOf(Number(score), 54, 9, 0),
  );
  return daySentence(intlFor(language), dayShapeOf(week, day, gate), day);
}

test.each([
  [
    '111111111122333443333321',
    'usually calm before 12:00, busiest 15:00–17:00',
  ],
  [
    '111111111122333443332221',
    'usually calm before 12:00 and from 20:00, busiest 15:00–17:00',
  ],
  ['111111111122223222222221', 'usually calm all day, except 14:00–15:00'],
  ['111111111122222222222221', 'usually calm all day'],
  ['333333333333333333344333', 'usually busy, busiest 19:00–21:00'],
  [
    '..................342...',
    'usually calm 20:00–21:00, busiest 19:00–20:00 (partly recorded)',
  ],
  ['..................34....', 'busiest 19:00–20:00 (partly recorded)'],
  ['........................', 'not enough data'],
])('%s reads "%s"', (scores, summary) => {
  expect(sentence(scores)).toBe(`Saturdays: ${summary}`);
});

test('a gated place is never called calm while it may be closed', () => {
  const scores = '111111111122333443311111';
  expect(sentence(scores, {gate: PALACE})).toBe(
    'Saturdays: usually calm 09:00–12:00, busiest 15:00–17:00',
  );
  expect(sentence('111111111122223222222221', {gate: PALACE})).toBe(
    'Saturdays: usually calm 09:00–17:00, except 14:00–15:00',
  );
  expect(sentence(scores, {gate: PALACE, day: 2})).toBe(
    'Tuesdays: may be closed — check opening hours',
  );
});

test('Korean says the hours as people do', () => {
  expect(sentence('111111111222333333344333', {language: 'ko'})).toBe(
    '토요일: 낮 12시 전에는 대체로 한산해요, 저녁 7시–밤 9시에 가장 붐벼요',
  );
});

test('steadiness is claimed only from several days whose busy count is known', () => {
  const text = (days, busyDays) =>
    steadinessText(
      intlFor('en'),
      typicalOf(2, 54, days, busyDays),
      slotOf(5, 19),
    );
  expect(text(9, 2)).toBe('Usually normal · busy on 2 of 9 Fridays');
  expect(text(9, undefined)).toBe('Usually normal · 9 Fridays recorded');
  expect(text(1, 0)).toBe('Usually normal · 1 Friday recorded');
});
