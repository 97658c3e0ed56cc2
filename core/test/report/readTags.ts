import { getDocumentProxy } from 'unpdf';

/** What pdf.js gives a screen reader. `tags` lists each page's elements in reading order, parents first. */
export async function readTags(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const [tags, artifacts, unreached] = [[], [], []];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const marked = textByMark(await page.getTextContent({ includeMarkedContent: true }));
    const read = ({ role, alt, id, children }) => {
      if (!role) {
        const text = marked.get(id) ?? '';
        marked.delete(id);
        return { text };
      }
      const tag = { role, alt, page: number };
      tags.push(tag);
      tag.children = children.map(read);
      tag.text = tidy(tag.children.map(({ text }) => text).join(' '));
      return tag;
    };
    (await page.getStructTree()).children.forEach(read);
    artifacts.push(tidy(marked.get('Artifact')));
    marked.delete('Artifact');
    unreached.push(...marked.values());
  }
  const withRole = (wanted) => tags.filter(({ role }) => role === wanted);
  return { tags, withRole, artifacts, unreached, markInfo: await document.getMarkInfo() };
}

const tidy = (text) => text.replace(/\s+/g, ' ').trim();

function textByMark({ items }) {
  const texts = new Map();
  let mark;
  for (const { type, id, tag, str } of items) {
    if (type) mark = id ?? tag;
    else if (str.trim()) texts.set(mark, `${texts.get(mark) ?? ''} ${str}`);
  }
  return texts;
}
