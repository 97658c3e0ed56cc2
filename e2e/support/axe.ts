import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds in front, one line for each element: by its default rules, or only by those named. */
export async function violations(page, runOnly?) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  return page.evaluate(async (runOnly) => {
    // What is hidden or under a sheet has its own stop, and would take most of the time.
    const isCovered = document.querySelector('[aria-modal=true]') !== null;
    const screens = [...document.querySelectorAll('[role=main]')].filter(
      (main) => isCovered || !main.checkVisibility(),
    );
    const exclude = [...screens, ...document.querySelectorAll('[inert]')];
    const options = { resultTypes: ['violations'], selectors: false, preload: false, ...(runOnly && { runOnly }) };
    return (await window.axe.run({ exclude }, options)).violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
  }, runOnly);
}
