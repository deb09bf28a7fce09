/** FlowStation takes any such line for a table header, a row of a nested array included. */
const HEADER = /^\s*\[.*\]/;

function sectionIn(lines: string[], table: string): { start: number; end: number } {
    const start = lines.findIndex((line) => line.trimStart().startsWith(`[${table}]`));
    const next = lines.findIndex((line, at) => at > start && HEADER.test(line));
    return { start, end: next === -1 ? lines.length : next };
}

function positionOf(lines: string[], table: string, key: string): number {
    const { start, end } = sectionIn(lines, table);
    if (start === -1) return -1;
    return lines.findIndex((line, at) => at > start && at < end && line.split('=')[0]?.trim() === key);
}

/** Reads a value as FlowStation's carrier route does: by lines, without parsing. */
export function readLine(text: string, table: string, key: string): string | undefined {
    const lines = text.split('\n');
    return lines[positionOf(lines, table, key)]?.split(/[=#]/)[1]?.trim();
}

/** Sets a key as FlowStation's whitelist and carrier routes do: one line, whatever the old value spanned. */
export function writeLine(text: string, table: string, key: string, value: string): string {
    const lines = text.replace(/\r?\n$/, '').split(/\r?\n/);
    const line = `${key} = ${value}`;
    const { start, end } = sectionIn(lines, table);
    const position = positionOf(lines, table, key);

    if (start === -1) lines.push('', `[${table}]`, line);
    else if (position === -1) lines.splice(end, 0, line);
    else lines[position] = line;
    return lines.join('\n') + (text.endsWith('\n') ? '\n' : '');
}
