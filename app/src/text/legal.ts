export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const legal = {
  contact: 'Contact',
  publishedBy: (name: string) => `Gut Diary is published by ${name}, who is responsible for the groups server.`,
  unpublished: 'This copy names no publisher. Ask whoever gave it to you or runs this site.',
};
