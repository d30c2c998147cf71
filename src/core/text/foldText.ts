/** Lower-cases `text` and removes its accents, for comparisons that ignore both. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Like `foldText`, and also removes everything but letters and digits. */
export function foldToAlphanumeric(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}
