import {
  drawBarcode,
  drawSheet,
  drawText,
  drawWood,
  fillRectangle,
  INK,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './drawing';

const A4_POINTS = { width: 595, height: 842 };
// 300 dpi: the page is 2480 x 3508 px of the 3000 x 4000 px photo.
const PIXELS_PER_POINT = 300 / 72;
const PRINT_SIZE_PT = 9;
const MARGIN_PT = 42;
const COLUMN_OFFSETS_PT = [0, 26, 110, 370, 420, 465];
const PRODUCTS = [
  'Stainless steel water bottle, 750 ml',
  'Cotton bedsheet with two pillow covers, indigo',
  'USB-C charging cable, braided, 1.5 m',
  'Ruled notebook A5, 192 pages, pack of 6',
  'Filter coffee powder, 80:20 blend, 500 g',
  'LED desk lamp with dimmer, 9 W',
];
const TERMS = [
  'Received the goods listed above in good order and condition. Shortage or damage must be noted on this',
  'document at the time of delivery. Claims are accepted within 7 days with the invoice and the original packing.',
  'Cash on delivery is payable in full before the parcel is opened. GSTIN 29ABCDE1234F1Z5. E. & O. E.',
];

function getItemRow(index) {
  const quantity = (index % 4) + 1;
  const price = 149 + ((index * 137) % 850);
  const amounts = [price, price * quantity].map((amount) => amount.toFixed(2));
  return [
    index + 1,
    `SKU-${48210 + index * 371}`,
    PRODUCTS[index % PRODUCTS.length],
    quantity,
    ...amounts,
  ];
}

function drawPrint(context) {
  const print = (text, offset, y, options) =>
    drawText(context, text, { x: MARGIN_PT + offset, y, size: PRINT_SIZE_PT, ...options });
  const drawRule = (y) =>
    fillRectangle(context, INK, MARGIN_PT, y, A4_POINTS.width - 2 * MARGIN_PT, 0.4);
  const printRow = (cells, y, options) => {
    cells.forEach((cell, index) => print(cell, COLUMN_OFFSETS_PT[index], y, options));
    drawRule(y + 6);
  };

  print('DELIVERY NOTE', 0, 66, { size: 20, weight: 700 });
  print('Kaveri Home Stores, 48 Residency Road, Bengaluru 560025', 0, 84);
  drawBarcode(context, 'DS48201734', 390, 44, 162, 34);
  print('AWB DS48201734', 390, 90);
  print('Deliver to', 0, 122, { weight: 700 });
  print('Meera Nair, 14, 5th Cross, HAL 2nd Stage, Indiranagar, Bengaluru 560008', 0, 136);

  printRow(['No.', 'Item code', 'Description', 'Qty', 'Rate', 'Amount'], 172, { weight: 700 });
  for (let index = 0; index < 24; index += 1) printRow(getItemRow(index), 191 + index * 19);
  TERMS.forEach((line, index) => print(line, 0, 668 + index * 13));

  drawRule(778);
  print("Receiver's name and signature", 0, 792);
  context.strokeStyle = '#1e3a8a';
  context.stroke(
    new Path2D('M60 768c8-44 16-40 17-4 10-40 16-30 18 0 14-30 18 10 30-10s10 20 28 2 20 6 52-8'),
  );
}

/** An A4 delivery note with 9 pt print, on a desk. */
export function drawDeliveryNote(context) {
  drawWood(context, ['#8a6240', '#4e3420'], 0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  const width = A4_POINTS.width * PIXELS_PER_POINT;
  const height = A4_POINTS.height * PIXELS_PER_POINT;
  drawSheet(context, { width, height, angle: -0.012 }, () => {
    context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    drawPrint(context);
  });
}
