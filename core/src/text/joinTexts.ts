/** Several texts as one, a line that they share only once. */
export function joinTexts(texts: readonly string[]): string {
  const lines: string[] = [];
  for (const text of texts.filter(Boolean)) {
    const known = new Set(lines);
    for (const line of text.split('\n')) if (!known.has(line)) lines.push(line);
  }
  return lines.join('\n');
}
