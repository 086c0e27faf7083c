export const PASSWORD = 'doorstamp-test-password';
export const HUB_FIELDS = {
  name: 'Indiranagar',
  timeZone: 'Asia/Kolkata',
  locale: 'en-IN',
  currency: 'INR',
};

let sequenceNumber = 0;

/** Hub ids, employee ids and AWBs are unique across hubs, and all workers share one database. */
export function createUniqueId(prefix) {
  sequenceNumber += 1;
  const workerNumber = 100 + Number(process.env.TEST_WORKER_INDEX);
  return `${prefix}${workerNumber}${String(sequenceNumber).padStart(5, '0')}`;
}

export const createAwb = () => createUniqueId('DS');

/** Returns the hub's date as YYYY-MM-DD, which is the date format of the en-CA locale. */
export function getToday() {
  return new Date().toLocaleDateString('en-CA', { timeZone: HUB_FIELDS.timeZone });
}

export function buildUser(fields) {
  const employeeId = createUniqueId('E-');
  return { employeeId, name: 'Ravi Kumar', role: 'agent', password: PASSWORD, ...fields };
}

/** A prepaid delivery with an address of its own, at the preview's default position. */
export function buildTask(fields) {
  const awb = createAwb();
  return {
    awb,
    type: 'DELIVERY',
    consigneeName: 'Meera Nair',
    phone: '+919845012345',
    address: `${sequenceNumber}, 5th Cross, Indiranagar, Bengaluru 560038`,
    lat: 12.9719,
    lng: 77.6412,
    pieces: 1,
    weightKg: 1.2,
    paymentMode: 'PREPAID',
    codAmount: '0.00',
    ...fields,
  };
}
