import fc from 'fast-check';
import {expect, test} from 'vitest';
import {romanised} from './romanised';

test.each([
  ['경주 불국사 [유네스코 세계유산]', 'Gyeongju Bulguksa'],
  ['한라산', 'Hallasan'],
  ['성산일출봉', 'Seongsanilchulbong'],
  ['묵호항', 'Mukhohang'],
  ['KT&G상상마당', 'KT&G Sangsangmadang'],
  ['낙산사(양양)', 'Naksansa (Yangyang)'],
])('%s reads %s', (korean, latin) => {
  expect(romanised(korean)).toBe(latin);
});

test('any run of syllables comes out in Latin letters', () => {
  const unit = fc
    .integer({min: 0xac00, max: 0xd7a3})
    .map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({unit, minLength: 1}), word => {
      expect(romanised(word)).toMatch(/^[A-Z][a-z]*$/);
      expect(romanised(word)).not.toContain('undefined');
    }),
  );
});
