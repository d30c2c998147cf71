import type { Snippet } from '../../../core/diagram/sourceEditing';

export interface EditorKey extends Snippet {
  name: 'arrow' | 'labelledArrow' | 'box' | 'decision' | 'roundedBox' | 'quotes';
  symbol: string;
}

export const EDITOR_KEYS: EditorKey[] = [
  { name: 'arrow', symbol: '-->', opening: ' --> ', isOutsideLabel: true },
  { name: 'labelledArrow', symbol: '|…|', opening: ' -->|', closing: '| ', isOutsideLabel: true },
  { name: 'box', symbol: '[ ]', opening: '[', closing: ']' },
  { name: 'decision', symbol: '{ }', opening: '{', closing: '}' },
  { name: 'roundedBox', symbol: '( )', opening: '(', closing: ')' },
  { name: 'quotes', symbol: '" "', opening: '"', closing: '"' },
];
