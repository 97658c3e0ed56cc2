import { parseArgs } from 'node:util';
import type { Db } from '@gut-diary/server/db/store';
import { storeFor } from '@gut-diary/server/db/storeFor';
import { decide, openReports, type Decision, type Report } from '@gut-diary/server/moderation';
import { settingsFrom } from '@gut-diary/server/settings';
import { explainingSetup, migrationsFolder } from './groupServer';
import { UsageError } from './usageError';

const USAGE = `Usage: gut-diary moderate [list]     Show the open reports, oldest first
       gut-diary moderate dismiss N  Close report N, and change nothing
       gut-diary moderate remove N   Remove the reported post
       gut-diary moderate ban N      Ban the reported member, and erase their posts and counts`;

const OUTCOMES: Record<Decision, string> = {
  dismiss: 'The report is closed.',
  remove: 'The post is removed.',
  ban: 'The member is banned, and their groups have new invite codes.',
};

const isDecision = (word: string): word is Decision => Object.hasOwn(OUTCOMES, word);

/** Members' words are quoted, so that they cannot pass for a line of the list. */
const describe = ({ id, created_at, reason, nickname, group_name, member_id, body }: Report) =>
  `${id}. ${created_at}  ${reason}  ${JSON.stringify(nickname)}${member_id ? '' : ' (erased)'} in ${JSON.stringify(group_name)}
   ${body === null ? '(about the member, not a post)' : JSON.stringify(body)}`;

async function list(db: Db): Promise<string> {
  return (await openReports(db)).map(describe).join('\n') || 'No open reports.';
}

async function act(db: Db, decision: Decision, number: string): Promise<string> {
  const report = (await openReports(db)).find(({ id }) => String(id) === number);
  if (!report) throw new UsageError(`There is no open report ${number}.`);
  if (decision === 'remove' && !report.post_id) throw new UsageError(`Report ${number} is about a member, not a post.`);
  await decide(db, report, decision);
  return OUTCOMES[decision];
}

export default explainingSetup(async (args) => {
  const options = { help: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const [word = 'list', number = '', ...extra] = positionals;
  if (extra.length || !(isDecision(word) ? number : word === 'list')) throw new UsageError(USAGE);

  const store = await storeFor(settingsFrom(process.env), migrationsFolder);
  try {
    const db = await store.open();
    console.log(await (isDecision(word) ? act(db, word, number) : list(db)));
  } finally {
    await store.close();
  }
});
