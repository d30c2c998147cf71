const POSTAL_CODE_PATTERN = new RegExp(
  [
    String.raw`(?:^|[^\w./])\d{4,5},? ?(?:[A-Z]{2} )?[A-ZÀ-Ü][A-Za-zÀ-ü]{2}`, // 10115 Berlin, 1012 AB Amsterdam
    String.raw`\b[A-Z]{2},? \d{4,5}\b`, // TX 78701
    String.raw`\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b`, // SW1A 1AA, K1A 0B1
  ].join('|'),
);

export function containsPostalCode(text: string): boolean {
  return POSTAL_CODE_PATTERN.test(text);
}
