// Phones hide the screens behind by themselves.
export const presentation = 'card';

export const screenLayout = undefined;
