import { formatLabelStrength } from './labelStrength';
import { parseProductName } from './productName';

function getStrength(name: string) {
  const product = parseProductName(name);
  return product && formatLabelStrength(product);
}

it.each([
  ['24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet', '500 mg'],
  ['12 HR clemastine fumarate 1.34 MG Extended Release Oral Tablet [Wal-Hist 12 HR Relief]', '1.34 mg'],
  ['levothyroxine sodium 0.137 MG Oral Tablet', '137 mcg'],
  ['clonidine hydrochloride 0.1 MG Oral Tablet', '0.1 mg'],
  ['ergocalciferol 1.25 MG Oral Capsule', '1.25 mg (50000 units)'],
  ['polyethylene glycol 3350 17000 MG Powder for Oral Solution', '17 g'],
  ['carbidopa 25 MG / levodopa 100 MG Oral Tablet', '25-100 mg'],
  ['amoxicillin 80 MG/ML Oral Suspension', '400 mg/5 mL'],
  ['amoxicillin 25 MG/ML / clavulanate 6.25 MG/ML Oral Suspension', '125-31.25 mg/5 mL'],
  ['amoxicillin 120 MG/ML / clavulanate 8.58 MG/ML Oral Suspension', '600-42.9 mg/5 mL'],
  ['acetaminophen 21.7 MG/ML / hydrocodone bitartrate 0.67 MG/ML Oral Solution', '325-10 mg/15 mL'],
  ['potassium chloride 1.33 MEQ/ML Oral Solution', '20 mEq/15 mL'],
  ['albuterol 0.83 MG/ML Inhalation Solution', '2.5 mg/3 mL'],
  ['albuterol 5 MG/ML Inhalation Solution', '5 mg/mL'],
  ['lactulose 667 MG/ML Oral Solution', '10 g/15 mL'],
  ['levetiracetam 100 MG/ML Oral Solution', '100 mg/mL'],
  ['latanoprost 0.05 MG/ML Ophthalmic Solution', '0.005%'],
  ['mupirocin 0.02 MG/MG Topical Ointment', '2%'],
  ['naloxone hydrochloride 40 MG/ML Nasal Spray', '4 mg/0.1 mL'],
  ['NDA020983 200 ACTUAT albuterol 0.09 MG/ACTUAT Metered Dose Inhaler', '90 mcg'],
  ['0.75 ML semaglutide 2.27 MG/ML Auto-Injector', '1.7 mg/0.75 mL'],
  ['0.25 MG, 0.5 MG Dose 3 ML semaglutide 0.68 MG/ML Pen Injector', '0.68 mg/mL'],
  ['3 ML insulin glargine 100 UNT/ML Pen Injector', '100 units/mL'],
  ['72 HR fentanyl 0.025 MG/HR Transdermal System', '25 mcg/hr'],
  ['84 HR estradiol 0.00156 MG/HR Transdermal System', '0.0375 mg/day'],
  ['9 HR methylphenidate 1.11 MG/HR Transdermal System', '1.11 mg/hr'],
  ['polymyxin B 10000 UNT/ML / trimethoprim 1 MG/ML Ophthalmic Solution', '10000 units/mL, 0.1%'],
])('formats %s as %s', (name, strength) => {
  expect(getStrength(name)).toBe(strength);
});

it.each([
  'oxygen 99 % Gas for Inhalation',
  'levonorgestrel 0.000833 MG/HR Intrauterine System',
  'a 1 MG / b 1 MG / c 1 MG / d 1 MG / e 1 MG Oral Tablet',
])('gives no strength for %s', (name) => {
  expect(getStrength(name)).toBe('');
});
