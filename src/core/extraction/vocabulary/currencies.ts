/** ISO 4217 codes. Those that are also common words, such as ALL, TOP and PEN, are left out. */
export const CURRENCY_CODES = (
  'EUR USD GBP CHF CAD AUD NZD JPY CNY HKD SGD TWD KRW INR MYR IDR THB PHP VND SEK NOK DKK ISK ' +
  'PLN CZK HUF RON BGN RSD UAH RUB TRY ILS AED SAR ZAR EGP NGN KES BRL MXN ARS CLP COP'
).split(' ');

export const CURRENCIES_BY_SYMBOL: Record<string, string | null> = {
  '€': 'EUR',
  Euro: 'EUR',
  Euros: 'EUR',
  $: 'USD',
  US$: 'USD',
  C$: 'CAD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  NZ$: 'NZD',
  S$: 'SGD',
  HK$: 'HKD',
  MX$: 'MXN',
  R$: 'BRL',
  '£': 'GBP',
  'Fr.': 'CHF',
  'SFr.': 'CHF',
  Franken: 'CHF',
  '¥': 'JPY',
  '₹': 'INR',
  'Rs.': 'INR',
  RM: 'MYR',
  Rp: 'IDR',
  zł: 'PLN',
  Kč: 'CZK',
  '₽': 'RUB',
  '₴': 'UAH',
  '₺': 'TRY',
  '₩': 'KRW',
  '₪': 'ILS',
  '฿': 'THB',
  '₱': 'PHP',
  kr: null,
  'kr.': null,
};

/** The symbols that several countries share, by the region of the user's locale. */
export const REGIONAL_CURRENCIES_BY_SYMBOL: Record<string, Record<string, string> | undefined> = {
  $: { US: 'USD', CA: 'CAD', AU: 'AUD', NZ: 'NZD', SG: 'SGD', HK: 'HKD', MX: 'MXN' },
  '¥': { CN: 'CNY' },
  kr: { SE: 'SEK', NO: 'NOK', DK: 'DKK', IS: 'ISK' },
  'kr.': { SE: 'SEK', NO: 'NOK', DK: 'DKK', IS: 'ISK' },
};
