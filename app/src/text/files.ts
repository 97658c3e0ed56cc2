export const filesText = {
  where: 'Where should the file go?',
  folderHint: 'To save it, choose a folder such as Documents. Android does not offer Download itself.',
  save: 'Save to a folder',
  share: 'Share',
  saved: 'Saved to the folder',
};
