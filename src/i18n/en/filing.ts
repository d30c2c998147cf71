export const filing = {
  sharePdf: 'Share PDF',
  openNote: 'Open note',
  remove: 'Remove from list',
  removeHint: 'The files stay in your folder',
  removed: 'Removed from the list',
  missing: 'Moved or deleted',
  properties: 'Properties',
  propertyCount_one: '{{count}} property',
  propertyCount_other: '{{count}} properties',
  savedIn: 'Saved in {{name}}',
  location: 'Location',
  showMore: 'Show more',
};
