// Fails unless every catalogue translates exactly the messages that the source has. It writes nothing.
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { messageFaults } from './lib/messageFaults.mjs';

const [catalog] = await getCatalogs(getConfig());
const source = await catalog.collect();
if (!source) throw new Error('The messages could not be gathered');

for (const [language, catalogue] of Object.entries(await catalog.readAll()))
  for (const fault of messageFaults(source, catalogue ?? {})) {
    console.error(`${language}.po: ${fault}`);
    process.exitCode = 1;
  }
