import { createAwb } from '../support/records';
import { expect, test } from './pages/fixtures';

test.use({ hasOwnHub: false });

const HEADERS = ['Tracking No.', 'Consignee', 'Phone', 'Address', 'COD'];
const buildRow = (awb, phone = '9845012345') => [awb, 'Asha Menon', phone, 'Domlur', '499'];

test.beforeEach(({ backoffice }) => backoffice.open('/import'));

test('previews the parsed values and saves them only on confirmation', async ({
  backoffice,
  page,
  hub,
}) => {
  const awb = createAwb();

  await backoffice.chooseManifest([HEADERS, buildRow(awb)]);
  await expect(backoffice.getRow(awb)).toContainText('COD ₹499');
  expect(await hub.findTask(awb)).toBeNull();
  await backoffice.getButton('Import 1 shipment').click();

  await expect(page.getByText('1 shipment imported')).toBeVisible();
  expect((await hub.findTask(awb)).codAmount).toBe('499.00');
});

test('names an invalid cell and imports the rest only when told to', async ({
  backoffice,
  page,
  hub,
}) => {
  const invalidAwb = createAwb();

  await backoffice.chooseManifest([HEADERS, buildRow(createAwb()), buildRow(invalidAwb, '12')]);
  await expect(backoffice.getRow('phone number').getByRole('cell')).toContainText([
    '3',
    'Phone',
    '12',
  ]);
  await expect(backoffice.getButton('Import 1 shipment')).toBeDisabled();
  await page.getByText('Skip rows with errors').click();
  await backoffice.getButton('Import 1 shipment').click();

  await expect(page.getByText('1 shipment imported')).toBeVisible();
  expect(await hub.findTask(invalidAwb)).toBeNull();
});

test('lets the supervisor map a column that was not recognised', async ({ backoffice, page }) => {
  const awb = createAwb();
  await backoffice.chooseManifest([HEADERS.with(0, 'Sticker'), buildRow(awb)]);
  await expect(page.getByText('Choose a column.')).toBeVisible();

  await backoffice.chooseOption('AWB', 'Sticker');

  await expect(backoffice.getRow(awb)).toBeVisible();
  await expect(backoffice.getButton('Import 1 shipment')).toBeEnabled();
});

test('finds nothing to import in the same file a second time', async ({ backoffice }) => {
  const rows = [HEADERS, buildRow(createAwb())];
  await backoffice.chooseManifest(rows);
  await backoffice.getButton('Import 1 shipment').click();
  await backoffice.getButton('Import another file').click();

  await backoffice.chooseManifest(rows);

  await expect(backoffice.getTotal('Unchanged')).toHaveText('1');
  await expect(backoffice.getButton('Nothing to import')).toBeDisabled();
});

test('accepts its own template', async ({ backoffice, page }) => {
  const { name, content } = await backoffice.downloadFile('Excel template');

  await page.locator('input[type=file]').setInputFiles({ name, mimeType: '', buffer: content });

  await expect(backoffice.getTotal('With errors')).toHaveText('0');
});

test('refuses a file over 20 MB', async ({ backoffice, page }) => {
  await backoffice.chooseManifest([['x'.repeat(21 * 2 ** 20)]]);

  await expect(page.getByRole('alert')).toContainText('manifest.csv is larger than 20 MB.');
});
