// A character's CID is its code point, so pages encoded at different times can share a font.
// The surrogate range holds no characters. Each page assigns it to those that need another CID.
const ASTRAL_CIDS = { first: 0xd800, last: 0xdbff };
export const ZERO_WIDTH_CIDS = { first: 0xdc00, last: 0xdfff };

const ZERO_WIDTH_CHARACTER_PATTERN = /[\p{Mn}\p{Cf}]/u;
const REPLACEMENT_CHARACTER = 0xfffd;
/** The limit for one `beginbfrange` or `beginbfchar` section (Adobe Technical Note 5014). */
const MAX_SECTION_ENTRY_COUNT = 100;

interface EncodedText {
  /** A PDF literal string of two-byte CIDs, with one character for each byte. */
  literal: string;
  /** The number of characters that have a width. */
  advanceCount: number;
}

function formatHex(...codeUnits: number[]): string {
  return `<${codeUnits.map((unit) => unit.toString(16).padStart(4, '0')).join('')}>`;
}

function formatSections(operator: 'bfrange' | 'bfchar', entries: string[]): string[] {
  const lines: string[] = [];
  for (let index = 0; index < entries.length; index += MAX_SECTION_ENTRY_COUNT) {
    const section = entries.slice(index, index + MAX_SECTION_ENTRY_COUNT);
    lines.push(`${section.length} begin${operator}`, ...section, `end${operator}`);
  }
  return lines;
}

/** Converts one page's text to CIDs, and describes the inverse in a ToUnicode CMap. */
export class CharacterEncoder {
  /** The high bytes of the code points that are their own CID. */
  private readonly usedBlocks = new Set<number>();
  private readonly assignedCids = new Map<string, number>();
  private readonly freeAstralCids = { ...ASTRAL_CIDS };
  private readonly freeZeroWidthCids = { ...ZERO_WIDTH_CIDS };

  encodeText(text: string): EncodedText {
    let bytes = '';
    let advanceCount = 0;
    for (const character of text) {
      const cid = this.resolveCid(character);
      bytes += String.fromCharCode(cid >> 8, cid & 0xff);
      if (cid < ZERO_WIDTH_CIDS.first || cid > ZERO_WIDTH_CIDS.last) advanceCount++;
    }
    // A reader would take an unescaped carriage return for a line feed (ISO 32000-1, 7.3.4.2).
    const escapedBytes = bytes.replace(/[()\\\r]/g, (byte) => `\\${byte === '\r' ? 'r' : byte}`);
    return { literal: `(${escapedBytes})`, advanceCount };
  }

  /** ISO 32000-1, 9.10.3. */
  formatToUnicodeCmap(): string {
    const ranges = [...this.usedBlocks]
      .map(
        (block) => formatHex(block << 8) + formatHex((block << 8) | 0xff) + formatHex(block << 8),
      )
      .sort();
    const characters = [...this.assignedCids].map(
      ([character, cid]) =>
        formatHex(cid) + formatHex(...character.split('').map((unit) => unit.charCodeAt(0))),
    );
    return [
      '/CIDInit /ProcSet findresource begin',
      '12 dict begin',
      'begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def',
      '/CMapType 2 def',
      '1 begincodespacerange',
      '<0000><ffff>',
      'endcodespacerange',
      ...formatSections('bfrange', ranges),
      ...formatSections('bfchar', characters),
      'endcmap',
      'CMapName currentdict /CMap defineresource pop',
      'end',
      'end',
    ].join('\n');
  }

  private resolveCid(character: string): number {
    if (ZERO_WIDTH_CHARACTER_PATTERN.test(character)) {
      return this.assignCid(character, this.freeZeroWidthCids);
    }
    if (character.length > 1) return this.assignCid(character, this.freeAstralCids);
    const codePoint = character.charCodeAt(0);
    const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
    return this.registerCodePoint(isLoneSurrogate ? REPLACEMENT_CHARACTER : codePoint);
  }

  private registerCodePoint(codePoint: number): number {
    this.usedBlocks.add(codePoint >> 8);
    return codePoint;
  }

  private assignCid(character: string, freeCids: { first: number; last: number }): number {
    const assignedCid = this.assignedCids.get(character);
    if (assignedCid !== undefined) return assignedCid;
    if (freeCids.first > freeCids.last) return this.registerCodePoint(REPLACEMENT_CHARACTER);
    this.assignedCids.set(character, freeCids.first);
    return freeCids.first++;
  }
}
