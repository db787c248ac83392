import { code as getCurrency } from 'currency-codes';

const formattersByKey = new Map();

/** Amounts are in ISO 4217 minor units, whose digits differ from Intl's for some currencies. */
export const getCurrencyDigits = currency => getCurrency(currency).digits;

function formatWithDigits(amount, currency, digits) {
  const key = `${currency}:${digits}`;
  if (!formattersByKey.has(key)) {
    const formatter = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formattersByKey.set(key, formatter);
  }
  return formattersByKey
    .get(key)
    .format(amount / 10 ** getCurrencyDigits(currency))
    .replace('-', '−');
}

/** 16200 in EUR is "€162.00". */
export function formatMoney(amount, currency) {
  return formatWithDigits(amount, currency, getCurrencyDigits(currency));
}

/** Omits decimals that are zero: 15000 in EUR is "€150". */
export function formatShortMoney(amount, currency) {
  const digits = getCurrencyDigits(currency);
  return formatWithDigits(amount, currency, amount % 10 ** digits ? digits : 0);
}

/** The text of a price input: 4550 in EUR is "45.50". The server parses it. */
export function formatMoneyInput(amount, currency) {
  const digits = getCurrencyDigits(currency);
  return (amount / 10 ** digits).toFixed(digits);
}
