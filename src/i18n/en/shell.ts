export const shell = {
  tabs: { index: 'Home', folders: 'Folders', search: 'Search', settings: 'Settings' },
  newScan: 'New scan',
  returnHome: 'Back to Home',
  failure: {
    title: 'Something went wrong',
    message: 'Nothing was lost. Your scans and notes are still there.',
  },
  notFound: {
    title: 'There’s nothing here',
    message: 'It may have been filed or discarded already.',
  },
};
