import catalogAsset from '../../../assets/catalog/rxnorm-names.json';
import { createCatalogIndex } from '../catalog/createCatalogIndex';
import { parseLabel } from './parseLabel';

const catalogIndex = createCatalogIndex(catalogAsset);

const toLines = (texts) => texts.map((text) => ({ text, frame: null }));
const parseTexts = (...photos) => parseLabel(photos.map(toLines), catalogIndex);

function buildLabel({
  medication = ['FAMOTIDINE 20MG TABLETS', 'MFG ACME'],
  directions = ['TAKE 1 TABLET BY', 'MOUTH TWICE DAILY'],
  rxNumber = 'RX 0765432-04321',
  quantity = 'QTY 60',
  refills = 'NO REFILLS',
} = {}) {
  const address = '120 MAPLE DR, DAYTON, OH 45402-1234';
  return ['AMBER STONE', address, ...medication, ...directions, rxNumber, quantity, refills, '(937) 555-0100'];
}

const parseWith = (parts) => parseTexts(buildLabel(parts));

describe('a whole label', () => {
  it('gives values that are ready to display', () => {
    expect(parseWith()).toMatchObject({
      kind: 'label',
      name: { value: 'Famotidine', match: 'exact' },
      catalogId: catalogIndex.findByName('famotidine').catalogId,
      strength: { value: '20 mg', isUnlisted: false },
      form: 'tablet',
      route: 'oral',
      directions: { value: 'Take 1 tablet by mouth twice daily', isCutOff: false },
      dispensedQuantity: { value: 60 },
      rxNumber: { value: '0765432-04321' },
      parsedDirections: { kind: 'scheduled' },
      isCutOff: false,
    });
  });

  it('gives the source lines of each field', () => {
    const { name, strength, directions, rxNumber, dispensedQuantity } = parseWith();
    const fields = [name, strength, directions, rxNumber, dispensedQuantity];

    const lineIndexes = fields.map(({ sourceLines }) => sourceLines.map(({ lineIndex }) => lineIndex));

    expect(lineIndexes).toEqual([[2], [2], [4, 5], [6], [7]]);
  });

  it('is read without a catalog', () => {
    expect(parseLabel([toLines(buildLabel())], null)).toMatchObject({
      name: { value: 'Famotidine', match: 'unlisted' },
      catalogId: null,
      strength: { value: '20 mg', isUnlisted: false },
    });
  });
});

describe('the name and strength', () => {
  it.each([
    [['METFORMIN ER 500MG TABLETS', 'GENERIC FOR GLUCOPHAGE XR 750MG'], 'Metformin ER', '500 mg'],
    [['METFORMIN 500MG ER TABLETS'], 'Metformin ER', '500 mg'],
    [['hydrOXYzine HCl 25 mg tablet'], 'Hydroxyzine HCl', '25 mg'],
    [['OXYCODONE/ACETAMINOPHEN 5-325 MG TAB'], 'Oxycodone / acetaminophen', '5-325 mg'],
    [['OXYCODONE-', 'ACETAMINOPHEN 5-325 MG'], 'Oxycodone / acetaminophen', '5-325 mg'],
    [['AMOXICILLIN 400 MG/5 ML SUSP'], 'Amoxicillin', '400 mg/5 mL'],
    [['LEVOTHYROXINE 0.05MG TAB'], 'Levothyroxine', '0.05 mg'],
    [['MUPIROCIN 2% OINTMENT 22GM'], 'Mupirocin', '2%'],
    [['APO-SERTRALINE 100MG'], 'Sertraline', '100 mg'],
    [['Losartan Potassium', '50 mg'], 'Losartan potassium', '50 mg'],
    [['IC Zocor 20mg', 'Simvastatin 20mg'], 'Simvastatin', '20 mg'],
    [['| ee MELOXICAM1SMG ;', 'MELOXICAM 15MG'], 'Meloxicam', '15 mg'],
    [['MELOXICAM 15Nc i'], 'Meloxicam', '15 mg'],
    [['TRAZODONE 1OOMG'], 'Trazodone', '100 mg'],
  ])('reads %j as %s %s', (medication, name, strength) => {
    expect(parseWith({ medication })).toMatchObject({
      name: { value: name },
      strength: { value: strength, isUnlisted: false },
    });
  });

  it('flags a strength that the catalog does not list, and leaves it unchanged', () => {
    expect(parseWith({ medication: ['FAMOTIDINE 26MG'] }).strength).toMatchObject({
      value: '26 mg',
      isUnlisted: true,
      listedStrengths: expect.arrayContaining(['20 mg']),
    });
  });

  it.each([
    ['LEVOTHYROXINE 50 M', true],
    ['LEVOTHYROXINE 50 MCG', false],
  ])('gives %s the flag isUnitInferred: %s', (line, isUnitInferred) => {
    expect(parseWith({ medication: [line] }).strength).toMatchObject({ value: '50 mcg', isUnitInferred });
  });

  it('gives no strength for a number that may have lost a digit', () => {
    expect(parseWith({ medication: ['TOPIRAMATE 25', 'MFG ACME'] }).strength).toBeNull();
  });

  it('marks a name with one wrong letter as corrected', () => {
    expect(parseWith({ medication: ['ESCITALOPRAN 10MG'] }).name).toMatchObject({
      value: 'Escitalopram',
      printedText: 'ESCITALOPRAN',
      match: 'corrected',
    });
  });

  it('marks a cut name as completed', () => {
    expect(parseWith({ medication: ['SPIRONOLACT', 'MFG ACME'] }).name).toMatchObject({
      value: 'Spironolactone',
      match: 'completed',
    });
  });

  it.each(['HYDROXY', 'HYDRAXAZINE', 'AMLOD BENAZEPRIN'])('does not guess a drug for %s', (name) => {
    expect(parseWith({ medication: [`${name} 25MG`] })).toMatchObject({ name: { match: 'unlisted' }, catalogId: null });
  });
});

describe('the form and route', () => {
  it.each([
    ['OFLOXACIN 0.3% SOLN', 'INSTILL 5 DROPS IN LEFT EAR DAILY', 'drops', 'ear'],
    ['TIMOLOL 0.5% OPHTH SOLN', 'USE 1 DROP DAILY', 'drops', 'eye'],
    ['ALBUTEROL HFA 90MCG', 'INHALE 2 PUFFS BY MOUTH AS NEEDED', 'inhaler', 'inhaled'],
    ['CEPHALEXIN 250MG/5ML', 'GIVE 5 ML BY MOUTH TWICE DAILY', 'liquid', 'oral'],
  ])('reads %s with "%s" as %s, %s', (medication, directions, form, route) => {
    expect(parseWith({ medication: [medication], directions: [directions] })).toMatchObject({ form, route });
  });
});

describe('the numbers', () => {
  it.each([
    ['Rx*7654321', '7654321'],
    ['Prescription Number: 8812345', '8812345'],
    ['RX 01234 0567890', '01234 0567890'],
    [': ax 0765432 -04321', '0765432-04321'],
    ['NDC 12345-6789-01 DIN: 02295288', undefined],
  ])('reads the Rx number in "%s" as %s', (rxNumber, expected) => {
    expect(parseWith({ rxNumber }).rxNumber?.value).toBe(expected);
  });

  it.each([
    ['Quantity: 60 30 day supply', 60],
    ['QTY 8.5', 8.5],
    ['% arv 2 40', 240],
    ['60 Tablets', 60],
    ['QTY', undefined],
  ])('reads the quantity in "%s" as %s', (quantity, expected) => {
    expect(parseWith({ quantity }).dispensedQuantity?.value).toBe(expected);
  });
});

describe('the directions', () => {
  it.each([
    ['stray characters', ['i TAKE | TABLET py ]', '3 MOUTH TWICE DAILY oe']],
    ['a warning above', ['Take With Food', 'TAKE 1 TABLET BY MOUTH TWICE DAILY']],
    ['a warning below', ['TAKE 1 TABLET BY MOUTH TWICE DAILY', 'MAY CAUSE DIZZINESS']],
    ['other panels', ['Take 1 tablet by', 'MORNING', 'PRSCBR: M. Kim mouth twice', 'RPH: A. Roy', 'daily']],
    ['a line split inside a word', ['TAKE 1 TABLET BY MOU', 'FILLED 01/02/27', 'TH TWICE DAILY']],
  ])('are separated from %s', (_, directions) => {
    expect(parseWith({ directions }).directions).toMatchObject({
      value: 'Take 1 tablet by mouth twice daily',
      isCutOff: false,
    });
  });

  it('keep a range that shares its line with another panel', () => {
    const directions = ['Inhale two puffs every', 'RPH: A. Roy 4-6 hours as needed'];

    expect(parseWith({ directions }).directions.value).toBe('Inhale two puffs every 4-6 hours as needed');
  });

  it('end where the medication is printed below them', () => {
    const label = parseTexts(['Rx 5566778', 'TAKE 1 TABLET AT BEDTIME', 'MONTELUKAST', '10 MG TABLET']);

    expect(label).toMatchObject({ name: { value: 'Montelukast' }, directions: { value: 'Take 1 tablet at bedtime' } });
  });
});

describe('a cut-off label', () => {
  it.each([
    ['a partial word', { directions: ['TAKE 1 TABLET BY MOU', 'DAILY'], quantity: 'QTY 30' }],
    ['a lost count', { directions: ['TAKE 1 TABLET BY MOUTH', 'TIMES DAILY AS NEEDED'] }],
    ['a lost digit', { directions: ['TAKE 5 ML DAILY FOR 1', 'DAYS'] }],
    ['a lost plural ending', { directions: ['TAKE 1 TABLET EVERY 12 HOUR', 'WITH FOOD'] }],
    ['a break where "daily" would stand', { directions: ['TAKE 1 TABLET BY MOUTH', 'AS NEEDED FOR SWELLING'] }],
    ['a partial limit', { directions: ['TAKE 1 TABLET AS NEEDED.', 'DO NOT EXCEED 5 TABLETS IN 2', 'HOURS'] }],
    ['a dangling preposition', { directions: ['TAKE 1 TABLET BY', 'TWICE DAILY'] }],
    ['a lost start of a line', { directions: ['TAKE 1 TABLET BY', 'OUTH TWICE DAILY'] }],
    ['a break where "as needed" would stand', { directions: ['TAKE 1 TABLET EVERY 6 HOURS', 'FOR PAIN'] }],
    ['a garbled word before "daily"', { directions: ['TAKE 1 TABLET vce |', 'DAILY'], quantity: 'QTY 30' }],
    ['a cut dosage form', { medication: ['NAPROXEN 500MG TABL'], directions: ['TAKE 1 TABLET DAILY'] }],
    ['a cut refill line', { directions: ['TAKE 1 TABLET EVERY 6 HOURS'], refills: 'NO REFILLS - DR. AUTH REQU' }],
    ['a quantity for twice the course', { directions: ['TAKE 1 TABLET DAILY FOR 7 DAYS'], quantity: 'QTY 14' }],
    ['a quantity that suggests a lost "twice"', { directions: ['TAKE 1 TABLET BY MOUTH', 'DAILY'] }],
    ['directions among the other fields', { refills: 'AS NEEDED' }],
  ])('gives no schedule with %s', (_, parts) => {
    expect(parseWith(parts)).toMatchObject({
      isCutOff: true,
      directions: { isCutOff: true },
      parsedDirections: { kind: 'unsupported' },
    });
  });

  it('gives a schedule when the directions are well inside the cut', () => {
    const directions = ['TAKE 1 TABLET', 'BY MOUTH TWICE', 'DAILY'];

    expect(parseWith({ medication: ['FAMOTIDINE 20MG TABL'], directions }).parsedDirections.kind).toBe('scheduled');
  });
});

describe('a second photo', () => {
  const wholeLabel = buildLabel({ directions: ['TAKE 1 TABLET BY MOUTH EVERY', '8 HOURS AS NEEDED FOR NAUSEA'] });
  const leftSide = wholeLabel.map((text) => text.slice(0, 20));
  const rightSide = wholeLabel.map((text) => text.slice(12));

  it.each([
    ['right', [leftSide, rightSide]],
    ['left', [rightSide, leftSide]],
  ])('of the %s side completes the directions', (_, photos) => {
    expect(parseTexts(...photos)).toMatchObject({
      directions: { value: 'Take 1 tablet by mouth every 8 hours as needed for nausea' },
      parsedDirections: { kind: 'asNeeded' },
      isCutOff: false,
    });
  });

  it('is merged through a garbled character at the edge', () => {
    const garbledSide = leftSide.map((text) => text.replace(/MOU$/, 'MOL'));

    expect(parseTexts(garbledSide, rightSide).isCutOff).toBe(false);
  });

  it('is among the source lines', () => {
    expect(parseTexts(leftSide, rightSide).directions.sourceLines).toContainEqual({ photoIndex: 1, lineIndex: 4 });
  });

  it('that does not overlap the first gives no schedule', () => {
    const farSide = wholeLabel.map((text) => text.slice(23));

    expect(parseTexts(leftSide, farSide)).toMatchObject({ isCutOff: true, parsedDirections: { kind: 'unsupported' } });
  });

  it('of another prescription is not mixed with the first', () => {
    const otherLabel = buildLabel({ medication: ['MELOXICAM 15MG'], rxNumber: 'RX 0111111-04321' });

    expect(parseTexts(leftSide, otherLabel)).toMatchObject({
      name: { value: 'Meloxicam' },
      directions: { value: 'Take 1 tablet by mouth twice daily' },
    });
  });
});

describe('other photos', () => {
  it.each([[[]], [[' ', '| ~']]])('have no text: %j', (texts) => {
    expect(parseTexts(texts)).toEqual({ kind: 'noText' });
  });

  it.each([
    [['GROCERY MART', 'MILK 3.49', 'CALCIUM CHEWS 7.99', 'Take our survey']],
    [['Nutrition Facts', 'Sodium 140mg', 'Calcium 260mg']],
  ])('are not a label: %j', (texts) => {
    expect(parseTexts(texts)).toEqual({ kind: 'notLabel' });
  });

  it('are refused over 20,000 characters in all', () => {
    expect(parseTexts(['a'.repeat(10_000)], ['b'.repeat(10_001)]).kind).toBe('tooLong');
  });
});
