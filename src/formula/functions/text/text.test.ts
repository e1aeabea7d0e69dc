import { testArrayFormulas, testFormulas } from '../../../../tests/support/formula';

describe('editing', () => {
  testFormulas([
    ['=LEFT("Sheaf")&RIGHT("Sheaf",2)&MID("Sheaf",2,2)', 'Safhe'],
    ['=RIGHT("abc",0)', ''],
    ['=REPLACE("2009",3,2,"10")', '2010'],
    ['=SUBSTITUTE("a-b-c","-","+",2)', 'a-b+c'],
    ['=SUBSTITUTE("abc","","x")', 'abc'],
    ['=UPPER("straße")', 'STRAßE'],
    ['=SEARCH("","")', '#VALUE!'],
    ['=CLEAN(CHAR(9)&"é "&CHAR(31))', 'é '],
    ['=FIND("B","abB")', 3],
    ['=SEARCH("b?d","aBcd")', 2],
    ['=SEARCH("~*","2*3")', 2],
    ['=TRIM("  a   b ")', 'a b'],
    ['=PROPER("émile o\'neil")', "Émile O'Neil"],
    ['=CLEAN(CHAR(9)&"a")', 'a'],
    ['=TEXTJOIN(", ",TRUE,"a","",{1,2})', 'a, 1, 2'],
    ['=TEXTAFTER("a.b.c",".",-1)', 'c'],
    ['=TEXTBEFORE("abc","-")', '#N/A'],
  ]);
});

describe('ignoring the case of letters without a simple lower case', () => {
  testFormulas([
    ['=SEARCH("z","İzmir")', 2],
    ['=SEARCH("m?r","İzmir")', 3],
    ['=TEXTAFTER("İzmir-35","-",1,1)', '35'],
    ['=SEARCH("Σ","ΟΔΟΣ")', 4],
    ['=COUNTIF({"ΟΔΟΣ"},"*Σ")', 1],
  ]);
});

describe('regular expressions', () => {
  testFormulas([
    ['=REGEXTEST("Sheaf","^s",1)', true],
    ['=REGEXEXTRACT("call 555-1234","[0-9-]+")', '555-1234'],
    ['=REGEXREPLACE("Ada King","(\\w+) (\\w+)","$2, $1")', 'King, Ada'],
    ['=REGEXTEST("a","(")', '#VALUE!'],
  ]);
});

describe('conversion', () => {
  testFormulas([
    ['=TEXT(1234.5,"$#,##0.00")', '$1,234.50'],
    ['=TEXT(45351,"ddd d mmm yyyy")', 'Thu 29 Feb 2024'],
    ['=FIXED(1234.567,-1)', '1,230'],
    ['=DOLLAR(-1.5)', '($1.50)'],
    ['=VALUE("$1,200")', 1200],
    ['=NUMBERVALUE("2.500,27",",",".")', 2500.27],
    ['=CHAR(128)&CODE("€")', '€128'],
    ['=UNICODE(UNICHAR(128512))', 128512],
    ['=ASC(DBCS("A 1"))', 'A 1'],
    ['=ENCODEURL("a b&c")', 'a%20b%26c'],
  ]);
});

describe('splitting', () => {
  testArrayFormulas([['=TEXTSPLIT("a,b;c",",",";")', '{"a","b";"c",#N/A}']]);
});

describe('Japanese and Thai', () => {
  testFormulas(
    [
      ['=ASC("ガパア　Ａ１あ")', 'ｶﾞﾊﾟｱ A1あ'],
      ['=DBCS("ｶﾞﾊﾟｱﾞA1")', 'ガパア゛Ａ１'],
      ['=PHONETIC(A1:A3)', '東京都'],
      ['=BAHTTEXT(1221.5)', 'หนึ่งพันสองร้อยยี่สิบเอ็ดบาทห้าสิบสตางค์'],
      ['=BAHTTEXT(-2000000)', 'ลบสองล้านบาทถ้วน'],
      ['=BAHTTEXT(0)', 'ศูนย์บาทถ้วน'],
    ],
    { A1: '東京', A2: 5, A3: '都' },
  );
});

describe('common patterns of TEXT', () => {
  testFormulas([
    ['=TEXT(-1234567.005,"#,##0.00")', '-1,234,567.01'],
    ['=TEXT(-0.001,"0.00")', '0.00'],
    ['=TEXT(45356,"m/d/yyyy")', '3/5/2024'],
    ['=TEXT(45356,"yyyy-mm-dd")', '2024-03-05'],
  ]);
});
