import { chargeWork } from '../../limits';
import { defineFunction } from '../definition';
import { number } from '../parameters';
import { formatFixed } from './conversion';

const DIGITS = ['ศูนย์', 'หนึ่ง', 'สอง', 'สาม', 'สี่', 'ห้า', 'หก', 'เจ็ด', 'แปด', 'เก้า'];
const POWERS_OF_TEN = ['', 'สิบ', 'ร้อย', 'พัน', 'หมื่น', 'แสน'];
const WORDS = {
  million: 'ล้าน',
  finalOne: 'เอ็ด',
  twoInTwenty: 'ยี่',
  minus: 'ลบ',
  baht: 'บาท',
  satang: 'สตางค์',
  exactly: 'ถ้วน',
};
const GROUP_LENGTH = POWERS_OF_TEN.length;

/** `isAlone` is true if no other digit of the group precedes this one. */
function spellDigit(digit: number, power: number, isAlone: boolean): string {
  if (digit === 0) return '';
  if (digit === 1 && power === 0 && !isAlone) return WORDS.finalOne;
  if (digit <= 2 && power === 1) return (digit === 2 ? WORDS.twoInTwenty : '') + POWERS_OF_TEN[1];
  return DIGITS[digit]! + POWERS_OF_TEN[power]!;
}

/** Thai counts in groups of six digits, and repeats "million" after each. Zero gives "". */
function spellInteger(digits: string): string {
  chargeWork(digits.length * 5);
  let words = '';
  let groupWords = '';
  for (let index = 0; index < digits.length; index++) {
    const power = (digits.length - 1 - index) % GROUP_LENGTH;
    groupWords += spellDigit(Number(digits[index]), power, groupWords === '');
    if (power > 0) continue;
    words += groupWords + (index < digits.length - 1 ? WORDS.million : '');
    groupWords = '';
  }
  return words;
}

function spellBaht(amount: number): string {
  const [bahtDigits = '', satangDigits = ''] = formatFixed(Math.abs(amount), 2, true).split('.');
  const baht = spellInteger(bahtDigits);
  const satang = spellInteger(satangDigits);
  if (!baht && !satang) return DIGITS[0] + WORDS.baht + WORDS.exactly;
  return (
    (amount < 0 ? WORDS.minus : '') +
    (baht && baht + WORDS.baht) +
    (satang ? satang + WORDS.satang : WORDS.exactly)
  );
}

export const BAHT_FUNCTIONS = [
  defineFunction(
    'BAHTTEXT',
    'Writes an amount of baht in Thai words.',
    [number('number')],
    spellBaht,
  ),
];
