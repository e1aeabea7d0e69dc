import { testFormulas } from '../../../../tests/support/formula';

describe('number bases', () => {
  testFormulas([
    ['=DEC2BIN(9,6)', '001001'],
    ['=DEC2BIN(-100)', '1110011100'],
    ['=DEC2BIN(512)', '#NUM!'],
    ['=DEC2HEX(-54)', 'FFFFFFFFCA'],
    ['=DEC2OCT(58,1)', '#NUM!'],
    ['=HEX2DEC("FFFFFFFF5B")', -165],
    ['=HEX2BIN("FFFFFFFFFF")', '1111111111'],
    ['=OCT2HEX(7777777533)', 'FFFFFFFF5B'],
    ['=BIN2OCT(1100100)', '144'],
    ['=BIN2DEC(102)', '#NUM!'],
    ['=BITXOR(2^40+5,3)-2^40', 6],
    ['=BITLSHIFT(1,48)', '#NUM!'],
  ]);
});

describe('special functions', () => {
  testFormulas([
    ['=ERF(0.745)', 0.7079289],
    ['=BESSELI(1.5,1)', 0.9816664],
    ['=BESSELI(-8,1)', -399.8731],
    ['=BESSELJ(1.9,2)', 0.3299258],
    ['=BESSELK(1.5,1)', 0.2773878],
    ['=BESSELY(2.5,1)', 0.1459181],
    ['=GESTEP(5,4)+DELTA(5,4)', 1],
  ]);
});

describe('complex numbers', () => {
  testFormulas([
    ['=COMPLEX(0,-1,"j")', '-j'],
    ['=IMPRODUCT("3+4i","5-3i")', '27+11i'],
    ['=IMDIV("-238+240i","10+24i")', '5+12i'],
    ['=IMSUM("i","j")', '#VALUE!'],
    ['=IMABS("5+12i")', 13],
    ['=IMREAL("3+x")', '#NUM!'],
  ]);
});

describe('units', () => {
  testFormulas([
    ['=CONVERT(1,"lbm","kg")', 0.4535924],
    ['=CONVERT(68,"F","C")', 20],
    ['=CONVERT(1,"km2","ha")', 100],
    ['=CONVERT(1,"kibyte","bit")', 8192],
    ['=CONVERT(2.5,"ft","sec")', '#N/A'],
  ]);
});
