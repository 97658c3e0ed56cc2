export const sourcesText = { link: 'See the sources' };
