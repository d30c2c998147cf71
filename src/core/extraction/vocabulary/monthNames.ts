/** By ISO 639-1 language, starting with January. */
export const MONTH_NAMES: Record<string, string> = {
  en: 'January February March April May June July August September October November December',
  de: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  nl: 'januari februari maart april mei juni juli augustus september oktober november december',
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  it: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
};

/** Spellings that are neither a name above nor its first three or four letters. */
export const MONTH_VARIANTS = {
  jan: 1,
  janner: 1,
  feber: 2,
  maerz: 3,
  mrz: 3,
  mrt: 3,
  setiembre: 9,
};
