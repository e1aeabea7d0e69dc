/** A value in the quantity's base unit is (value + offset) × factor. */
export type Unit = {
  quantity: string;
  factor: number;
  offset: number;
  /** The power to which a metric prefix is raised, or 0 if the unit takes none. */
  prefixPower: number;
};

/** Each key lists the names of one unit. */
type Factors = Record<string, number>;

const INCH = 0.0254;
const FOOT = 0.3048;
const MILE = 1609.344;
const POUND = 453.59237;
const POUND_FORCE = 4.4482216152605;
const GALLON = 231 * INCH ** 3;
const UK_GALLON = 0.00454609;
const HORSEPOWER = 550 * FOOT * POUND_FORCE;
const SURVEY_FOOT = 1200 / 3937;

/** The lengths that also have squares and cubes, such as ft2 and m^3. */
const METRIC_LENGTHS: Factors = { m: 1, ang: 1e-10 };
const OTHER_LENGTHS: Factors = {
  mi: MILE,
  Nmi: 1852,
  in: INCH,
  ft: FOOT,
  yd: 0.9144,
  'Pica Picapt': INCH / 72,
};
const LIGHT_YEAR = 9_460_730_472_580_800;

function listUnits(
  quantity: string,
  prefixPower: number,
  factors: Factors,
  offset = 0,
): [string, Unit][] {
  return Object.entries(factors).flatMap(([names, factor]) =>
    names
      .split(' ')
      .map((name): [string, Unit] => [name, { quantity, factor, offset, prefixPower }]),
  );
}

function listPowers(quantity: string, power: number): [string, Unit][] {
  const lengths = [
    ...listUnits(quantity, power, METRIC_LENGTHS),
    ...listUnits(quantity, 0, { ...OTHER_LENGTHS, ly: LIGHT_YEAR }),
  ];
  return lengths.flatMap(([name, unit]) =>
    [`${name}${power}`, `${name}^${power}`].map((key): [string, Unit] => [
      key,
      { ...unit, factor: unit.factor ** power },
    ]),
  );
}

export const UNITS = new Map([
  ...listUnits('mass', 1, { g: 1, u: 1.660538782e-24 }),
  ...listUnits('mass', 0, {
    sg: (POUND_FORCE / FOOT) * 1000,
    lbm: POUND,
    ozm: POUND / 16,
    grain: POUND / 7000,
    'cwt shweight': 100 * POUND,
    'uk_cwt lcwt hweight': 112 * POUND,
    stone: 14 * POUND,
    ton: 2000 * POUND,
    'uk_ton LTON brton': 2240 * POUND,
  }),
  ...listUnits('length', 1, {
    ...METRIC_LENGTHS,
    ly: LIGHT_YEAR,
    'parsec pc': 3.08567758128155e16,
  }),
  ...listUnits('length', 0, {
    ...OTHER_LENGTHS,
    ell: 45 * INCH,
    pica: INCH / 6,
    survey_mi: 5280 * SURVEY_FOOT,
  }),
  ...listUnits('time', 1, { 'sec s': 1 }),
  ...listUnits('time', 0, { yr: 31_557_600, 'day d': 86_400, hr: 3600, 'mn min': 60 }),
  ...listUnits('pressure', 1, { 'Pa p': 1, 'atm at': 101_325, mmHg: 133.322 }),
  ...listUnits('pressure', 0, { psi: POUND_FORCE / INCH ** 2, Torr: 101_325 / 760 }),
  ...listUnits('force', 1, { N: 1, 'dyn dy': 1e-5, pond: 0.00980665 }),
  ...listUnits('force', 0, { lbf: POUND_FORCE }),
  ...listUnits('energy', 1, {
    J: 1,
    e: 1e-7,
    c: 4.184,
    cal: 4.1868,
    'eV ev': 1.602176487e-19,
    'Wh wh': 3600,
  }),
  ...listUnits('energy', 0, {
    'HPh hh': HORSEPOWER * 3600,
    flb: FOOT * POUND_FORCE,
    'BTU btu': 1055.05585262,
  }),
  ...listUnits('power', 1, { 'W w': 1 }),
  ...listUnits('power', 0, { 'HP h': HORSEPOWER, PS: 735.49875 }),
  ...listUnits('magnetism', 1, { T: 1, ga: 1e-4 }),
  ...listUnits('temperature', 1, { 'K kel': 1 }),
  ...listUnits('temperature', 0, { 'C cel': 1 }, 273.15),
  ...listUnits('temperature', 0, { 'F fah': 5 / 9 }, 459.67),
  ...listUnits('temperature', 0, { Rank: 5 / 9 }),
  ...listUnits('temperature', 0, { Reau: 1.25 }, 218.52),
  ...listPowers('volume', 3),
  ...listUnits('volume', 1, { 'l L lt': 0.001 }),
  ...listUnits('volume', 0, {
    tsp: GALLON / 768,
    tspm: 5e-6,
    tbs: GALLON / 256,
    oz: GALLON / 128,
    cup: GALLON / 16,
    'pt us_pt': GALLON / 8,
    qt: GALLON / 4,
    gal: GALLON,
    uk_pt: UK_GALLON / 8,
    uk_qt: UK_GALLON / 4,
    uk_gal: UK_GALLON,
    barrel: 42 * GALLON,
    bushel: 2150.42 * INCH ** 3,
    'GRT regton': 100 * FOOT ** 3,
    MTON: 40 * FOOT ** 3,
  }),
  ...listPowers('area', 2),
  ...listUnits('area', 1, { ar: 100 }),
  ...listUnits('area', 0, {
    uk_acre: 43_560 * FOOT ** 2,
    us_acre: 43_560 * SURVEY_FOOT ** 2,
    ha: 10_000,
    Morgen: 2500,
  }),
  ...listUnits('information', 1, { bit: 1, byte: 8 }),
  ...listUnits('speed', 1, { 'm/s m/sec': 1, 'm/h m/hr': 1 / 3600, mph: MILE / 3600 }),
  ...listUnits('speed', 0, { kn: 1852 / 3600, admkn: (6080 * FOOT) / 3600 }),
]);

export const METRIC_PREFIXES: Factors = {
  Y: 1e24,
  Z: 1e21,
  E: 1e18,
  P: 1e15,
  T: 1e12,
  G: 1e9,
  M: 1e6,
  k: 1e3,
  h: 1e2,
  da: 10,
  e: 10,
  d: 0.1,
  c: 0.01,
  m: 1e-3,
  u: 1e-6,
  n: 1e-9,
  p: 1e-12,
  f: 1e-15,
  a: 1e-18,
  z: 1e-21,
  y: 1e-24,
};

export const BINARY_PREFIXES: Factors = Object.fromEntries(
  ['ki', 'Mi', 'Gi', 'Ti', 'Pi', 'Ei', 'Zi', 'Yi'].map((prefix, index) => [
    prefix,
    1024 ** (index + 1),
  ]),
);
