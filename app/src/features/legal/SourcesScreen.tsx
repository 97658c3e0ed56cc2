import { t } from '@lingui/core/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { showErrorToast } from '@/platform/toast';
import { Card, Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const topics = () => [
  {
    heading: t`When to get help`,
    note: t`How large a lasting change must be, when pain or vomiting counts as severe, and seeing a doctor at the first blood, are Gut Diary’s own choices.`,
    sources: [
      {
        title: t`NHS: Bleeding from the bottom`,
        detail: t`Blood, black stool, bloody diarrhoea, and a change that lasts three weeks`,
        url: 'https://developer.api.nhs.uk/widgets/condition/?condition=/conditions/bleeding-from-the-bottom-rectal-bleeding/',
      },
      {
        title: t`University College London Hospitals: Abdominal pain`,
        detail: t`Severe pain, black stool, vomiting blood and fainting`,
        url: 'https://www.uclh.nhs.uk/patients-and-visitors/patient-information-pages/abdominal-pain',
      },
      {
        title: t`Health and Care Portsmouth: Stomach ache`,
        detail: t`Severe pain, and being unable to pass stool or wind`,
        url: 'https://healthandcare.portsmouth.gov.uk/stomach-ache/',
      },
      {
        title: t`Bridgwater Bay Health (NHS): Diarrhoea and vomiting`,
        detail: t`Vomiting, and keeping fluids down`,
        url: 'https://bridgwaterbayhealth.nhs.uk/diarrhoea-and-vomiting',
      },
      {
        title: t`Royal Free London: IBD guide`,
        detail: t`Three days without a bowel movement, vomiting, and what to do in a flare`,
        url: 'https://royalfree.nhs.uk/patients-and-visitors/patient-information-leaflets/inflammatory-bowel-disease-ibd-guide',
      },
      {
        title: t`NICE: Ulcerative colitis`,
        detail: t`Six bloody stools a day, in Truelove and Witts’s criteria. Those also need a fever above 37.8 °C or another sign`,
        url: 'https://www.nice.org.uk/guidance/cg166/chapter/1-Recommendations',
      },
      {
        title: t`Abbey Medical (NHS Scotland): Unintentional weight loss`,
        detail: t`Losing more than 5% of your weight over 6 to 12 months`,
        url: 'https://www.abbeymedical.scot.nhs.uk/index.php?id=nhs-health-az&category=C&linked_from=bowel-cancer&condition=unintentional-weight-loss',
      },
    ],
  },
  {
    heading: t`Before you give up or test a food`,
    sources: [
      {
        title: t`NICE: Coeliac disease`,
        detail: t`A coeliac test works only while you eat gluten`,
        url: 'https://www.nice.org.uk/guidance/ng20/chapter/Recommendations',
      },
      {
        title: t`NICE: Irritable bowel syndrome in adults`,
        detail: t`Cutting out foods with expert advice`,
        url: 'https://www.nice.org.uk/guidance/qs114/chapter/Quality-statement-3-Dietary-management',
      },
      {
        title: t`NHS 111 Wales: Food allergy`,
        detail: t`The signs of an allergy, which is not an intolerance`,
        url: 'https://111.wales.nhs.uk/encyclopaedia/a/article/alergeddbwyd/',
      },
    ],
  },
  {
    heading: t`Low-FODMAP programme`,
    note: t`No clinician has reviewed the portions.`,
    sources: [
      {
        title: t`Cambridge University Hospitals: Reintroducing fermentable carbohydrates`,
        detail: t`Three rising portions, stopping at symptoms, and waiting until they settle`,
        url: 'https://www.cuh.nhs.uk/patient-information/reintroducing-fermentable-carbohydrates',
      },
      {
        title: t`The Walden Effect: FODMAP test foods`,
        detail: t`A patient’s table: milk, honey, avocado, garlic, bread and pasta`,
        url: 'https://waldeneffect.org/blog/FODMAP_test_foods',
      },
      {
        title: t`fodmap_app, on GitHub`,
        detail: t`A public app’s table: the other portions`,
        url: 'https://github.com/BrianHan113/fodmap_app',
      },
    ],
  },
  {
    heading: t`Stool types`,
    sources: [
      {
        title: t`Chumpitazi and others, 2016`,
        detail: t`The Bristol scale of Lewis and Heaton, and how well its seven types are told apart`,
        url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4760857',
      },
    ],
  },
];

const open = (url: string) => Linking.openURL(url).catch(() => showErrorToast(t`No browser could be opened.`));

export const SourcesScreen = () => (
  <Screen title={t`Sources`}>
    <Card>
      <Text>{t`Gut Diary’s medical advice rests on these pages, which open in your browser. No clinician has reviewed the app. Ask a doctor before you make a medical decision.`}</Text>
    </Card>
    {topics().map(({ heading, note, sources }) => (
      <Section key={heading} title={heading} note={note}>
        <List>
          {sources.map(({ title, detail, url }) => (
            <Row key={url} icon={ExternalLink} title={title} detail={detail} onPress={() => open(url)} />
          ))}
        </List>
      </Section>
    ))}
  </Screen>
);
