import { counted } from './common';

export type SurfaceName =
  'control' | 'lockScreen' | 'actionButton' | 'widget' | 'voice' | 'watch' | 'tiles' | 'launcher' | 'install';

export interface Surface {
  name: SurfaceName;
  title: string;
  steps: string;
}

const ios: Surface[] = [
  {
    name: 'lockScreen',
    title: 'Lock Screen',
    steps:
      'Touch and hold the Lock Screen, tap Customise, and swap a button at the bottom for Log or Gas. These work without unlocking.',
  },
  {
    name: 'control',
    title: 'Control Centre',
    steps: 'Open Control Centre, tap +, then Add a Control, and search for Gut Diary.',
  },
  {
    name: 'actionButton',
    title: 'Action button',
    steps: 'In the Settings app, open Action Button, swipe to Controls, and choose Log or Gas.',
  },
  {
    name: 'widget',
    title: 'Widgets',
    steps:
      'Touch and hold the Home Screen, tap Edit, then Add Widget. On the Lock Screen, add it under the clock; there it works once the phone is unlocked.',
  },
  {
    name: 'voice',
    title: 'Siri',
    steps: 'Say “Log a bowel movement in Gut Diary”, “Log a visit in Gut Diary” or “Log gas in Gut Diary”.',
  },
  {
    name: 'watch',
    title: 'Apple Watch',
    steps:
      'In the Watch app, install Gut Diary. It also offers the seven types, and keeps entries while your phone is away.',
  },
];

const android: Surface[] = [
  {
    name: 'tiles',
    title: 'Quick Settings',
    steps:
      'Swipe down twice from the top, tap the pencil, and add Log and Gas. On most phones they work without unlocking.',
  },
  {
    name: 'widget',
    title: 'Widget',
    steps: 'Touch and hold the home screen, tap Widgets, and choose Gut Diary.',
  },
  {
    name: 'launcher',
    title: 'App icon',
    steps: 'Touch and hold the Gut Diary icon. Drag a shortcut to the home screen to keep it there.',
  },
];

const web: Surface[] = [
  {
    name: 'install',
    title: 'Install Gut Diary',
    steps:
      'In your browser’s menu, choose Install or Add to Home Screen. On an iPhone the installed copy has a diary of its own: bring yours over with Backup.',
  },
  {
    name: 'launcher',
    title: 'App icon',
    steps: 'Touch and hold, or right-click, the installed icon. An iPhone offers no such shortcuts for a web app.',
  },
];

export const shortcuts = {
  title: 'Quick logging',
  intro:
    'One tap logs a bowel movement of your last-used type, or gas. Your diary asks later whether that was right, and until then the type is left out of your figures.',
  surfacesHeading: 'Where to add it',
  surfaces: { ios, android, web },
  note: {
    ios: 'None of these shows anything from your diary. Controls and widgets need iOS 18.',
    android: 'None of these shows anything from your diary.',
    web: 'The phone app also logs from the lock screen and from widgets.',
  },
  links: { heading: 'Links', note: 'Bookmark either page. A link never logs by itself: it asks for one tap first.' },
  damaged: (count: number) =>
    counted(
      count,
      '# quick log could not be read and was set aside. The others were added as usual.',
      '# quick logs could not be read and were set aside. The others were added as usual.',
    ),
  quick: {
    title: 'Quick log',
    name: { bowel: 'Log a bowel movement', gas: 'Log gas' },
    hint: 'Nothing is saved until you tap. You can change the details afterwards.',
    logged: 'Logged',
  },
};
