import { splitIntoWords } from '../ocr/splitIntoWords';
import { groupLabels } from './groupLabels';

type PositionedText = [text: string, x: number, y: number];

/** All words arrive as one recognized line. A character is 0.01 wide and 0.02 high. */
function groupTexts(...texts: PositionedText[]) {
  const words = texts.flatMap(([text, x, y]) =>
    splitIntoWords(text, { x, y, width: text.length * 0.01, height: 0.02 }),
  );
  return groupLabels({ lines: [{ words }], width: 1000, height: 1000 });
}

function listLabelTexts(...texts: PositionedText[]) {
  return groupTexts(...texts).map(({ text }) => text);
}

describe('groupLabels', () => {
  it('joins the rows of a node into one label at their center', () => {
    expect(groupTexts(['order', 0.4, 0.13], ['Check', 0.4, 0.1])).toEqual([
      { text: 'Check order', x: expect.closeTo(0.425), y: expect.closeTo(0.125) },
    ]);
  });

  it('splits a recognized line that runs through two nodes', () => {
    expect(listLabelTexts(['Pack items', 0.1, 0.5], ['Reorder', 0.3, 0.5])).toEqual([
      'Pack items',
      'Reorder',
    ]);
  });

  it('orders labels from top to bottom', () => {
    expect(listLabelTexts(['End', 0.1, 0.8], ['Start', 0.6, 0.1])).toEqual(['Start', 'End']);
  });

  it('keeps the word order of a rising row', () => {
    expect(listLabelTexts(['send', 0.1, 0.516], ['bank', 0.15, 0.508], ['card', 0.2, 0.5])).toEqual(
      ['send bank card'],
    );
  });

  it('keeps right-to-left words in logical order', () => {
    expect(listLabelTexts(['שלום עולם', 0.1, 0.5])).toEqual(['שלום עולם']);
  });

  it('drops a stroke that was read as punctuation', () => {
    expect(listLabelTexts(['->', 0.1, 0.5])).toEqual([]);
  });
});
