import { createNaturalSortKey, createSearchKey } from '@/services/storage/textKeys';

function isMatch(search: string, jobName: string): boolean {
  return createSearchKey(jobName).includes(createSearchKey(search));
}

describe('createSearchKey', () => {
  it.each([
    ['lodz', 'ŁÓDŹ'],
    ['strasse', 'Straße'],
    ['straße', 'STRAẞE'],
    ['soren', 'Søren'],
    ['oeuvre', 'Œuvre'],
    ['aero', 'Ærø'],
    ['da nang', 'Đà Nẵng'],
    ['οδος', 'ΟΔΌΣΤΡΩΜΑ'],
    ['ΟΔΟΣ', 'οδοστρωμα'],
    ['istanbul', 'İSTANBUL'],
    ['isik', 'Işık'],
    ['ışık', 'IŞIK'],
    ['cafe\u0301', 'Café'],
    ['café', 'CAFE\u0301'],
    ['елка', 'Ёлка'],
    ['שלום', 'שָׁלוֹם'],
    ['احمد', 'أَحْمَد'],
    ['a4', 'Ａ４'],
    ['カタログ', 'ｶﾀﾛｸﾞ'],
    ['flyer', 'ﬂyer'],
    ['o’neil', "O'Neil"],
  ])('matches %s with %s', (search, jobName) => {
    expect(isMatch(search, jobName)).toBe(true);
  });

  it('keeps a vowel sign, which is not an accent', () => {
    expect(isMatch('कुल', 'कल')).toBe(false);
  });
});

describe('createNaturalSortKey', () => {
  it('sorts numbers by value and letters without case', () => {
    const names = ['', '9', 'Im', 'Im0', 'im2', 'Im2_9', 'Im2_10', 'Im003', 'IM10', 'Im100', 'Ima'];
    const keys = names.map(createNaturalSortKey);
    expect([...new Set(keys)].sort()).toEqual(keys);
  });
});
