export const MEDICAL_DISCLAIMER = {
  title: 'Not medical advice',
  text: 'The app organizes and reminds. Follow your doctor’s and pharmacist’s instructions.',
};

export const SCAN_DISCLAIMER = {
  title: 'Always check a scan',
  text: 'Scans can be wrong. Check the name, strength, directions, route and schedule against the pharmacy label.',
};
