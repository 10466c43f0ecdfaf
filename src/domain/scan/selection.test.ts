import { parseLabel } from '../label/parseLabel';
import { createScanPrefill, listSelectedFields } from './selection';

const lines = ['Rx# 4821937', 'CEPHALEXIN 500 MG CAPSULE', 'TAKE 1 CAPSULE BY MOUTH TWICE DAILY', 'QTY: 20'];
const label = parseLabel([lines.map((text) => ({ text, frame: null }))], null);
const proposal = { schedule: {}, asNeeded: null, isDoseStated: true };

describe('listSelectedFields', () => {
  const doubtfulStrength = { field: 'strength', warning: 'Unlisted' };

  it('starts with the candidates that have no warning', () => {
    expect(listSelectedFields([{ field: 'name' }, doubtfulStrength], {})).toEqual(['name']);
  });

  it('includes a candidate with a warning once the user selects it', () => {
    expect(listSelectedFields([doubtfulStrength], { strength: true })).toEqual(['strength']);
  });

  it('never includes the schedule without the directions', () => {
    const candidates = [{ field: 'directions' }, { field: 'schedule' }];

    expect(listSelectedFields(candidates, { directions: false, schedule: true })).toEqual([]);
  });
});

describe('createScanPrefill', () => {
  it.each([
    ['name', { name: 'Cephalexin', catalogId: null, form: 'capsule', route: 'oral' }],
    ['strength', { strength: '500 mg' }],
    ['directions', { directions: 'Take 1 capsule by mouth twice daily' }],
    ['dispensedQuantity', { dispensedQuantity: 20 }],
    ['rxNumber', { rxNumber: '4821937' }],
  ])('fills nothing but %s when only that is selected', (field, expectedDetails) => {
    expect(createScanPrefill(label, proposal, [field])).toEqual({ details: { isFromScan: true, ...expectedDetails } });
  });
});
