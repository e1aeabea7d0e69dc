import { testArrayFormulas, testFormulas, type Cells } from '../../../../tests/support/formula';

const SALES: Cells = Object.fromEntries(
  [
    ['Shop', 'Item', 'Sold'],
    ['North', 'tea', 10],
    ['East', 'jam', 20],
    ['north', 'jam', 30],
    ['East', 'jam', 40],
  ].flatMap((row, index) =>
    row.map((value, columnIndex) => [`${'ABC'[columnIndex]}${index + 1}`, value]),
  ),
);

describe('GROUPBY', () => {
  testArrayFormulas(
    [
      ['=GROUPBY(A1:A5,C1:C5,SUM)', '{"East",60;"North",40;"Total",100}'],
      ['=GROUPBY(A1:A5,C1:C5,MAX,3,0)', '{"Shop","Sold";"East",40;"North",30}'],
      ['=GROUPBY(A2:A5,C2:C5,SUM,2,0)', '{"Row Field 1","Value 1";"East",60;"North",40}'],
      ['=GROUPBY(A2:A5,C2:C5,AVERAGE,,-1,2)', '{"Total",25;"North",20;"East",30}'],
      ['=GROUPBY(A2:A5,C2:C5,LAMBDA(x,ROWS(x)),,0,,C2:C5>10)', '{"East",2;"north",1}'],
      ['=GROUPBY(A2:A5,C2:C5,PERCENTOF)', '{"East",0.6;"North",0.4;"Total",1}'],
      [
        '=GROUPBY(A2:B5,C2:C5,SUM,,2,-1)',
        '{"North","jam",30;"North","tea",10;"North","",40;"East","jam",60;"East","",60;"Grand Total","",100}',
      ],
      ['=GROUPBY(A2:B5,C2:C5,SUM,,0,-2,,1)', '{"North","tea",10;"East","jam",60;"North","jam",30}'],
      ['=GROUPBY(B2:B5,C2:C5,HSTACK(MIN,MAX),,0)', '{"","MIN","MAX";"jam",20,40;"tea",10,10}'],
      ['=GROUPBY(A3:A3,C3:C3,VSTACK(SUM,COUNT),,0)', '{"East","SUM",20;"East","COUNT",1}'],
    ],
    SALES,
  );
  testFormulas(
    [
      ['=GROUPBY(A2:A5,C2:C4,SUM)', '#VALUE!'],
      ['=GROUPBY(A2:A5,C2:C5,SUM,,2)', '#VALUE!'],
      ['=GROUPBY(A2:A5,C2:C5,SUM,,,3)', '#VALUE!'],
      ['=GROUPBY(A2:A5,C2:C5,SUM,,,,C2:C5>99)', '#VALUE!'],
    ],
    SALES,
  );
});

describe('PIVOTBY', () => {
  testArrayFormulas(
    [
      [
        '=PIVOTBY(A2:A5,B2:B5,C2:C5,SUM)',
        '{"","jam","tea","Total";"East",60,"",60;"North",30,10,40;"Total",90,10,100}',
      ],
      [
        '=PIVOTBY(A1:A5,B1:B5,C1:C5,SUM,3,0,,0,-1)',
        '{"","Item","";"","tea","jam";"Shop","Sold","Sold";"East","",60;"North",10,30}',
      ],
      [
        '=PIVOTBY(A2:A5,B2:B5,C2:C5,PERCENTOF,,0,,0,,,1)',
        '{"","jam","tea";"East",1,"";"North",0.75,0.25}',
      ],
    ],
    SALES,
  );
});
