import { button, openApp, openTab, saveSheet, sheet } from '../app';
import { guide, heading, NOW, radio, shown } from './guide';

const note = (page) => page.getByRole('textbox', { name: 'Note' });

export async function firstDay({ page }, check) {
  const { stop, press, back, close, peek } = guide(page, check);
  await openApp(page, { now: NOW });
  await stop('Empty diary', heading(page, 'Tap Log'));
  await peek('January 2027', 'Month sheet', radio(page, 'January 2027'));
  await peek('Gas', 'Gas sheet', note(page));
  await peek(/^Symptom$/, 'Symptom sheet', radio(page, 'Severe'));
  await peek('Set up', 'First-run questions');
  await openTab(page, 'Statistics');
  await stop('Empty Statistics', button(page, 'See a sample diary'));
  await openTab(page, 'Insights');
  await stop('Empty Insights', shown(page, '0 of 14 days logged'));
  await openTab(page, 'Groups');
  await press(/^Restore$/);
  await stop('Paywall', shown(page, 'No subscription was found'));
  await openTab(page, 'Diary');
  await press('20 January');
  await stop('Empty day', heading(page, 'Nothing logged'));
  await peek('Check in', 'Check-in sheet', radio(page, 'Travel'));

  await press('Food');
  await radio(page, 'Other date and time').click();
  await press('Coffee', sheet(page));
  await stop('Food sheet', button(sheet(page), /^Coffee, Recorded/));
  await page.getByLabel('What did you have?').fill('vegetable soup and bread');
  await page.getByRole('checkbox', { name: /^Onion/ }).click();
  await stop('A typed meal', radio(page, 'Past meals too'));
  await page.getByLabel('What did you have?').fill('');
  await close();
  await peek(/^Edit Coffee/, 'Editing a food');

  await press(/^Log$/);
  await stop('Log sheet', page.getByRole('checkbox', { name: 'Coffee', checked: true }));
  await press('More', sheet(page));
  await radio(page, /other/i).click();
  await radio(page.getByRole('radiogroup', { name: 'Blood' }), /streak/i).click();
  await page.getByRole('checkbox', { name: 'Spicy' }).click();
  await note(page).fill('After a long walk, and later than usual');
  await press('Save');
  await stop('Log sheet, unfolded', shown(page, 'Choose a type to save this.'));
  await page.keyboard.press('Escape');
  await stop('Asking before discarding', button(page, 'Discard'));
  await press('Keep editing');
  await page.getByRole('checkbox', { name: 'Urgency' }).click();
  await radio(page, /^Type 6,/).click();
  await saveSheet(page);
  await peek('Edit Type 6', 'Editing a stool', radio(page, /^Type 6,/));
  await press('What came before');
  await stop('What came before', heading(page, 'Sleep and stress'));
  await back();
  await press('Remove entries');
  await press('Delete Spicy');
  await stop('A day with a warning and Undo', button(page, 'Undo'));
  await back();
  await peek('Coffee', 'Active food');
  await press('Search');
  await page.getByRole('textbox').fill('walk');
  await stop('Search', button(page, /^Type 6/));
  await back();

  await openApp(page, { path: '/quick', now: '2027-01-23T12:00Z' });
  await stop('Quick log', heading(page, 'Type 6'));
  await press('Log');
  await stop('Diary with a warning and questions', button(page, 'Confirm none'));
  await peek(/^Log$/, 'Log sheet in a flare', button(page, 'Save with blood and urgency'));
}

export async function settings({ page }, check) {
  const { stop, press, peek, setting } = guide(page, check);
  await openApp(page, { now: NOW, path: '/settings' });
  await stop('Settings', button(page, 'Terms'));
  await peek('Week starts on', 'Week start');
  await peek('Day starts at', 'Day start');
  await setting('Your foods', 'The first ten', async () => {
    await press('New food');
    await press('Save');
    await stop('New food', shown(page, 'Give the food a name.'));
    await page.getByRole('textbox', { name: 'Name' }).fill('Sunday roast with gravy');
    await saveSheet(page);
    await press('Edit Sunday');
    await stop('Editing a food’s hours', button(page, /^Delete food/));
    await press('Merge into');
    await radio(page, 'Fried').click();
    await stop('Merging a food', radio(page, 'Sugar'));
    await saveSheet(page);
    await stop('Merged foods', button(page, /^Separate/));
  });
  await setting('Medicines', 'No medicines yet', async () => {
    await press('Add a medicine');
    await radio(page, 'Every day').click();
    await press('Save');
    await stop('Medicine sheet', page.getByText('Enter the medicine’s name.'));
    await radio(page, 'A taper').click();
    await stop('A taper', page.getByLabel('Lower by'));
    await radio(page, 'Every few days or weeks').click();
    await stop('A dose every few weeks', page.getByLabel('Next dose'));
    await sheet(page).getByLabel('Name').fill('Mesalazine');
    await saveSheet(page);
    await stop('A medicine', button(page, /^Mesalazine/));
  });
  await setting('Measurements', 'Nothing measured yet', async () => {
    await press('Add a measurement');
    await radio(page, 'Calprotectin').click();
    await press('Save');
    await stop('Measurement sheet', shown(page, 'Type the number.'));
    await sheet(page).getByLabel('Calprotectin in').fill('<50');
    await saveSheet(page);
    await stop('A measurement', button(page, /^<50/));
  });
  await stop('Care', heading(page, 'When to get help'));
  await setting('About me', 'Ulcerative colitis');
  await setting('Food tests', 'Settle a suspect');
  await setting('Quick logging', /Install/);
  await setting('Lock and reminder', /phone app/);
  await setting('Subscription', 'Restore purchases');
  await setting('Privacy policy', 'Your choices');
  await setting('Terms', /not a medical device/);
}

/** From now on, the page's database fails every request ('fail'), or claims to be of a later version ('newer'). */
function tamper(change) {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (change === 'fail') throw new Error('The disk has failed');
    if (message.data?.source === 'PRAGMA user_version') message.data.source = 'SELECT 1000 AS user_version';
    post.call(this, message, ...rest);
  };
}

export async function trouble({ page, context }, check) {
  const { stop, press, back, close } = guide(page, check);
  await openApp(page, { now: NOW, path: '/nowhere' });
  await stop('Not found', button(page, 'Go to the diary'));
  await press('Go to the diary');
  await button(page, /^20 January/).waitFor();

  const second = await context.newPage();
  await openApp(second);
  await guide(second, check).stop('A second tab', heading(second, 'open in another tab'));
  await second.close();

  await press('Gas');
  await note(page).waitFor();
  await page.evaluate(tamper, 'fail');
  await press('Save');
  await stop('A failed save', shown(page, 'Not saved.'));
  await close();
  await press('20 January');
  await stop('A failed read', heading(page, 'could not be read'));
  await back();

  // A part of the app that cannot be loaded.
  await page.route('**/*.js', (route) => route.abort());
  await press('Settings');
  await press('Import');
  await stop('A crash', heading(page, 'Something went wrong'));

  await page.unrouteAll();
  await page.addInitScript(tamper, 'newer');
  await openApp(page);
  await stop('A diary from a newer version', heading(page, 'needs a newer Gut Diary'));
  await page.addInitScript(tamper, 'fail');
  await openApp(page);
  await stop('A diary that does not open', heading(page, 'could not be read'));
}
