import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { getCashDueMinor, getShortAddress, isPickup } from '../domain/tasks';

export function getConsigneeText(task) {
  return task.consigneeName || 'Name not known';
}

export function getAddressText(task) {
  return task.address ? getShortAddress(task.address) : 'No address yet';
}

/** Groups the digits of a valid international number. Anything else stays as the hub entered it. */
export function getPhoneText({ phone }) {
  const phoneNumber = parsePhoneNumberFromString(phone, { extract: false });
  return phoneNumber?.isValid() ? phoneNumber.formatInternational() : phone || 'No phone number';
}

export function getPaymentText(task, formatMoney) {
  const cashDueMinor = getCashDueMinor([task]);
  if (cashDueMinor > 0) {
    return `COD ${formatMoney(cashDueMinor)}`;
  }
  // An AWB that is unknown to the server has no consignee, and its payment mode is a default.
  if (task.consigneeName === '') {
    return 'See label';
  }
  return isPickup(task) ? 'No cash' : 'Prepaid';
}
