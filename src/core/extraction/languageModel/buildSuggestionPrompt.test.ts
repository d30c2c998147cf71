import { createDocumentFixture } from '../../../../test/extraction/createDocumentFixture';
import type { PropertyDefinition } from '../../model/property';
import { buildSuggestionPrompt } from './buildSuggestionPrompt';

const DEFINITIONS: PropertyDefinition[] = [
  { key: 'date', type: 'date', defaultValue: '2026-01-08' },
  { key: 'created', type: 'date', defaultValue: '2026-01-08' },
  { key: 'Betrag', type: 'number', defaultValue: null },
  { key: 'category', type: 'text', defaultValue: null },
  { key: 'paid', type: 'checkbox', defaultValue: null },
];

function buildLongPrompt(line: string) {
  const pages = `${`${line}\n`.repeat(45)}\f`.repeat(20);
  return buildSuggestionPrompt(
    createDocumentFixture(`Kabelnetz GmbH\n${pages}Gesamt 99,00 €`),
    DEFINITIONS,
  ).prompt;
}

describe('buildSuggestionPrompt', () => {
  it('asks for the title, the date and the keys that the template leaves open', () => {
    expect(buildSuggestionPrompt(createDocumentFixture('Text'), DEFINITIONS).keys).toEqual([
      'title',
      'date',
      'Betrag',
      'category',
    ]);
  });

  it('ends with the whole text of a short document', () => {
    expect(
      buildSuggestionPrompt(createDocumentFixture('First page\fSecond page'), []).prompt,
    ).toMatch(/\nFirst page\nSecond page$/);
  });

  it('keeps the first and the last line of a long document', () => {
    expect(buildLongPrompt('These terms apply to every order')).toMatch(
      /Kabelnetz GmbH\n.*\[…\].*Gesamt 99,00 €$/s,
    );
  });

  it.each([
    ['Latin letters', 'Allgemeine Bedingungen gelten zwischen beiden Parteien', 3],
    ['digits', '4711081542 1234567890 9876543210', 1],
    ['Chinese characters', '本合同的条款适用于所有订单和服务', 1],
  ])('leaves 500 of 4,096 tokens free in a long document of %s', (_, line, charactersPerToken) => {
    const [instructions, text] = buildLongPrompt(line).split('Document:');
    expect(instructions.length / 3 + text.length / charactersPerToken).toBeLessThan(4096 - 500);
  });
});
