const LABEL_WIDTH = 1400;
const LABEL_HEIGHT = 900;
const MARGIN = 70;

interface PrintedLine {
  text: string;
  fontSize: number;
  isBold?: boolean;
}

/** Every name and number is fictitious. */
const PHARMACY_LABEL: PrintedLine[] = [
  { text: 'MAPLE STREET PHARMACY', fontSize: 54, isBold: true },
  { text: '120 Maple Street, Springfield   (555) 555-0142', fontSize: 38 },
  { text: 'Rx# 6042817   Date filled: 01/04/2027', fontSize: 42 },
  { text: 'SAMPLE PATIENT', fontSize: 48, isBold: true },
  { text: 'ATORVASTATIN 20 MG TABLET', fontSize: 76, isBold: true },
  { text: 'TAKE 1 TABLET BY MOUTH EVERY EVENING', fontSize: 54 },
  { text: 'Qty: 30   Refills: 2', fontSize: 42 },
  { text: 'Prescriber: Dr. Alex Rivera', fontSize: 42 },
];

const GROCERY_RECEIPT: PrintedLine[] = [
  { text: 'CORNER GROCERY', fontSize: 64, isBold: true },
  { text: 'Bananas   1.89', fontSize: 50 },
  { text: 'Whole wheat bread   3.49', fontSize: 50 },
  { text: 'Paper towels   5.99', fontSize: 50 },
  { text: 'Total   11.37', fontSize: 56, isBold: true },
  { text: 'Thank you for shopping with us', fontSize: 44 },
];

export interface SampleLabel {
  name: string;
  lines: PrintedLine[];
  /** The visible part, as fractions of the width. */
  crop: { from: number; to: number };
}

const WHOLE_WIDTH = { from: 0, to: 1 };

/** The two halves overlap, as two photos of a round bottle do. */
export const SAMPLE_LABELS: SampleLabel[] = [
  { name: 'Clear label', lines: PHARMACY_LABEL, crop: WHOLE_WIDTH },
  { name: 'Left half of a label', lines: PHARMACY_LABEL, crop: { from: 0, to: 0.6 } },
  { name: 'Right half of a label', lines: PHARMACY_LABEL, crop: { from: 0.3, to: 1 } },
  { name: 'Not a label', lines: GROCERY_RECEIPT, crop: WHOLE_WIDTH },
  { name: 'Blank photo', lines: [], crop: WHOLE_WIDTH },
];

export function createWhiteCanvas(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(Math.max(1, Math.round(width)), Math.max(1, Math.round(height))).getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  return context;
}

export function drawSampleLabel({ lines, crop }: SampleLabel): OffscreenCanvas {
  const context = createWhiteCanvas((crop.to - crop.from) * LABEL_WIDTH, LABEL_HEIGHT);
  context.fillStyle = '#1a1a1a';
  let baseline = MARGIN / 2;
  for (const { text, fontSize, isBold = false } of lines) {
    baseline += fontSize + 46;
    context.font = `${fontSize}px ${isBold ? 'Figtree_700Bold' : 'Figtree_500Medium'}`;
    context.fillText(text, MARGIN - crop.from * LABEL_WIDTH, baseline);
  }
  return context.canvas;
}
