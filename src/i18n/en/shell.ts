export const shell = {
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
