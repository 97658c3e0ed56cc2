export const shell = {
  tabs: { index: 'Diary', statistics: 'Statistics', insights: 'Insights', groups: 'Groups', settings: 'Settings' },
  inAnotherTab: { title: 'Gut Diary is open in another tab', body: 'Close that tab and the diary opens here.' },
  tooNew: {
    title: 'This diary needs a newer Gut Diary',
    body: 'Update the app to open it. Nothing has been changed or deleted.',
  },
  crashed: { title: 'Something went wrong', body: 'Your saved entries are safe.' },
  notFound: {
    title: 'Nothing here',
    heading: 'This page does not exist',
    body: 'The link may be out of date.',
    home: 'Go to the diary',
  },
  sample: { banner: 'Sample diary. Nothing here is yours.', short: 'Sample diary', leave: 'Leave sample' },
};
