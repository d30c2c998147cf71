import fc from 'fast-check';

// prettier-ignore
const FRAGMENTS = [
  '#tag', '[[', ']]', '![](https://example.com/a.png)', '<img src=a>', '<!--', '%%', '$$', '$=', '---',
  '```', '`', '~~~', '==', '*', '_', '> ', '- [ ] ', '1. ', '|', '^id', '::', ': ', '<%', '%>', '<', '%',
  '{{date}}', '$&', '&amp;', '\\', '/', '"', "'", '(', ')', '.', ' ', '\n', '\r\n', '\t', '\0', '\ud800',
  'null', 'true', '007', 'con', 'word', 'u\u0308', '請', '👍🏽', 'שלום',
];

/** Text made of everything that is special to Markdown, YAML, plugins or file systems. */
export const syntaxTextArbitrary = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  size: 'medium',
});

export const PROPERTY_TEST_OPTIONS = { seed: 20250304, numRuns: 300 };
