import { testArrayFormulas, testFormulas } from '../../../../tests/support/formula';

const CELLS = { A1: '<t><s id="a">tea</s><s>12</s><g><s id="b">tea</s><s>R&amp;D</s></g></t>' };

describe('paths', () => {
  testArrayFormulas(
    [
      ['=FILTERXML(A1,"//s")', '{"tea";12;"tea";"R&D"}'],
      ['=FILTERXML(A1,"//@id")', '{"a";"b"}'],
      ['=FILTERXML(A1,"//s[last()]")', '{12;"R&D"}'],
      ['=FILTERXML(A1,"(//s)[position() mod 2=0]")', '{12;"R&D"}'],
      ['=FILTERXML(A1,"//s[not(preceding::*=.)]")', '{"tea";12;"R&D"}'],
      ['=FILTERXML(A1,"//g/s[2]|/t/s[.*0=0]")', '{12;"R&D"}'],
      ["=FILTERXML(A1,\"//s[starts-with(.,'te') and @id!='a']/../s\")", '{"tea";"R&D"}'],
    ],
    CELLS,
  );
});

describe('errors', () => {
  testFormulas(
    [
      ['=FILTERXML(A1,"//missing")', '#VALUE!'],
      ['=FILTERXML(A1,"//s[")', '#VALUE!'],
      ['=FILTERXML("<t><s></t>","//s")', '#VALUE!'],
      ['=FILTERXML("<!DOCTYPE t [<!ENTITY e \'x\'>]><t>&e;</t>","/t")', '#VALUE!'],
    ],
    CELLS,
  );
});
