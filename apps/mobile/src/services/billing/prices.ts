import type { DeviceLocale } from '../device';

type PriceList = { currency: string; regions: string; month: number; year: number };

const DOLLARS: PriceList = { currency: 'USD', regions: 'US', month: 9.99, year: 79.99 };

/** Browsers report a region but no currency, so each list names its regions. */
const PRICE_LISTS: PriceList[] = [
  DOLLARS,
  {
    currency: 'EUR',
    regions: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
    month: 9.99,
    year: 79.99,
  },
  { currency: 'GBP', regions: 'GB', month: 8.99, year: 69.99 },
  { currency: 'CAD', regions: 'CA', month: 12.99, year: 104.99 },
  { currency: 'AUD', regions: 'AU', month: 14.99, year: 119.99 },
  { currency: 'NZD', regions: 'NZ', month: 16.99, year: 134.99 },
  { currency: 'CHF', regions: 'CH LI', month: 9, year: 72 },
  { currency: 'SEK', regions: 'SE', month: 119, year: 949 },
  { currency: 'NOK', regions: 'NO', month: 119, year: 949 },
  { currency: 'DKK', regions: 'DK', month: 79, year: 629 },
  { currency: 'PLN', regions: 'PL', month: 39.99, year: 319.99 },
  { currency: 'JPY', regions: 'JP', month: 1500, year: 12_000 },
  { currency: 'INR', regions: 'IN', month: 499, year: 3999 },
  { currency: 'BRL', regions: 'BR', month: 39.9, year: 319.9 },
  { currency: 'MXN', regions: 'MX', month: 179, year: 1429 },
  { currency: 'ZAR', regions: 'ZA', month: 149.99, year: 1199.99 },
];

/** As in the app stores, a region without a price list of its own pays in US dollars. */
export function pricesFor(
  locale: DeviceLocale,
  period: 'month' | 'year',
): { price: string; pricePerMonth: string } {
  const list =
    PRICE_LISTS.find(({ regions }) => regions.split(' ').includes(locale.regionCode ?? '')) ??
    DOLLARS;
  const money = new Intl.NumberFormat(locale.languageTag, {
    style: 'currency',
    currency: list.currency,
  });
  return {
    price: money.format(list[period]),
    pricePerMonth: money.format(list[period] / (period === 'year' ? 12 : 1)),
  };
}
