export const search = {
  fieldLabel: 'Search filed documents',
  placeholder: 'Titles, properties and text',
  searching: 'Searching…',
  failed: 'Search didn’t work',
  resultCount_one: '{{count}} document',
  resultCount_other: '{{count}} documents',
  intro: {
    title: 'Find any word',
    message: 'Search the titles, properties and text of everything that you have filed.',
  },
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message: 'Try fewer words, or only part of a word.',
  },
};
