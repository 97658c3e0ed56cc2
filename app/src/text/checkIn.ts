/** For Statistics, until its text is in Lingui. */
export const checkInText = { period: 'Period', bloating: 'Bloating', nausea: 'Nausea' };
