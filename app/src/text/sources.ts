export const sourcesText = {
  title: 'Sources',
  link: 'See the sources',
  intro:
    'Gut Diary’s medical advice rests on these pages, which open in your browser. No clinician has reviewed the app. Ask a doctor before you make a medical decision.',
  notOpened: 'No browser could be opened.',
  topics: [
    {
      heading: 'When to get help',
      note: 'How large a lasting change must be, and seeing a doctor at the first blood, are Gut Diary’s own choices.',
      sources: [
        {
          title: 'NHS: Bleeding from the bottom',
          detail: 'Blood, black stool, bloody diarrhoea, and a change that lasts three weeks',
          url: 'https://developer.api.nhs.uk/widgets/condition/?condition=/conditions/bleeding-from-the-bottom-rectal-bleeding/',
        },
        {
          title: 'University College London Hospitals: Abdominal pain',
          detail: 'Severe pain, black stool, vomiting blood and fainting',
          url: 'https://www.uclh.nhs.uk/patients-and-visitors/patient-information-pages/abdominal-pain',
        },
        {
          title: 'Health and Care Portsmouth: Stomach ache',
          detail: 'Being unable to pass stool or wind',
          url: 'https://healthandcare.portsmouth.gov.uk/stomach-ache/',
        },
        {
          title: 'Royal Free London: IBD guide',
          detail: 'Three days without a bowel movement, vomiting, and what to do in a flare',
          url: 'https://royalfree.nhs.uk/patients-and-visitors/patient-information-leaflets/inflammatory-bowel-disease-ibd-guide',
        },
        {
          title: 'NICE: Ulcerative colitis',
          detail: 'Six bloody stools a day, in Truelove and Witts’s criteria. Those also need fever or another sign',
          url: 'https://www.nice.org.uk/guidance/cg166/chapter/1-Recommendations',
        },
      ],
    },
    {
      heading: 'Before you give up or test a food',
      sources: [
        {
          title: 'NICE: Coeliac disease',
          detail: 'A coeliac test works only while you eat gluten',
          url: 'https://www.nice.org.uk/guidance/ng20/chapter/Recommendations',
        },
        {
          title: 'NICE: Irritable bowel syndrome in adults',
          detail: 'Cutting out foods with expert advice',
          url: 'https://www.nice.org.uk/guidance/qs114/chapter/Quality-statement-3-Dietary-management',
        },
        {
          title: 'NHS 111 Wales: Food allergy',
          detail: 'The signs of an allergy, which is not an intolerance',
          url: 'https://111.wales.nhs.uk/encyclopaedia/a/article/alergeddbwyd/',
        },
      ],
    },
    {
      heading: 'Stool types',
      sources: [
        {
          title: 'Chumpitazi and others, 2016',
          detail: 'The Bristol scale of Lewis and Heaton, and how well its seven types are told apart',
          url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4760857',
        },
      ],
    },
  ],
};
