export const home = {
  filingInto: 'Filing into',
  noDestination: 'No folder yet',
  showAs: { list: 'Show as list', grid: 'Show as grid' },
  scan: 'Scan',
  import: 'Import',
  markUpPhoto: 'Mark up photo',
  diagram: 'Diagram',
  inProgress: 'In progress',
  recent: 'Recent',
  today: 'Today',
  markedUpPhoto: 'Marked-up photo',
  resume: 'Continue',
  sortBy: 'Sort by',
  sortOrders: { savedAt: 'Date filed', documentDate: 'Document date', title: 'Title' },
  status: {
    reading: 'Reading…',
    ready: 'Ready to review',
    saving: 'Saving…',
    failed: 'Not saved',
    pageFailed: 'Check pages',
    unfinished: 'Unfinished',
    filed: 'Filed',
    missing: 'Missing',
  },
  discard: {
    title: 'Discard “{{title}}”?',
    message: 'It hasn’t been filed, so it will be deleted from this device. This can’t be undone.',
  },
  empty: {
    title: 'No documents filed yet',
    message: 'Scan a letter, a bill or a receipt. It is saved as a searchable PDF with a note.',
  },
  unreadableRecords_one:
    'One item couldn’t be loaded. It is still stored. Close and reopen the app to try again.',
  unreadableRecords_other:
    '{{count}} items couldn’t be loaded. They are still stored. Close and reopen the app to try again.',
};
