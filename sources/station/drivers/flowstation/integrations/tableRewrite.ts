/** How FlowStation saves an integration: by lines, from the table's header to the next, or else at the end. */
export function rewriteTable(text: string, table: string, assignments: readonly string[]): string {
    const header = `[${table}]`;
    const lines = text.replace(/\r?\n$/, '').split(/\r?\n/);
    const start = lines.findIndex((line) => line.trimStart().startsWith(header));
    if (start < 0) return [...lines, ...(lines.at(-1) ? [''] : []), header, ...assignments, ''].join('\n');

    const next = lines.findIndex((line, index) => index > start && /^\s*\[.*\]/.test(line));
    return [...lines.slice(0, start), header, ...assignments, ...(next < 0 ? [] : lines.slice(next)), ''].join('\n');
}
