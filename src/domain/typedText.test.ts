import { bareCode, searchKey, toAscii } from './typedText';

test.each(['ＫＢ－７', 'KBー7', 'KBｰ7', 'KB–7', 'KB−7'])('%s is typed for KB-7', (typed) => {
  expect(toAscii(typed)).toBe('KB-7');
});

test('a bare code has no case, spaces or dashes', () => {
  expect(bareCode(' ａb\u3000c-07 ')).toBe('ABC07');
});

test.each([
  ['Satō Yūki', 'sato yuki'],
  ['ＳＡＴＯ', 'sato'],
  ['ゴトウ', 'ごとう'],
  ['ｺﾞﾄｳ', 'ごとう'],
  ['森\u3000花', '森花'],
])('a search takes %s and %s for one name', (one, other) => {
  expect(searchKey(one)).toBe(searchKey(other));
});

test('a search tells voiced kana from plain ones', () => {
  expect(searchKey('ごとう')).not.toBe(searchKey('ことう'));
});
