import { isString } from 'es-toolkit';
import type { ConfigValue, KeyPath } from '@/station/model/config';
import { idOf, outerPathsOf } from '../values';
import { rewriteValue } from './rewriteValue';
import { keyLineOf, tableLinesOf, takesHeader } from './spelling';
import { statementsOf, type Statement } from './statements';
import { commentsOf, withLiteral } from './tokens';

/** Edits to one text. Every path is one of the text as it was opened. */
interface Editor {
    /** The path of the `key = value` that this path is, or lies inside. */
    keyHolding(path: KeyPath): KeyPath | undefined;
    replace(key: KeyPath, before: ConfigValue | undefined, value: ConfigValue): void;
    /** Takes out a key or a table, and leaves its comments. */
    remove(path: KeyPath): void;
    add(path: KeyPath, value: ConfigValue): void;
    toText(): string;
}

export function openEditor(text: string): Editor {
    const lineEnd = text.includes('\r\n') ? '\r\n' : '\n';
    const missingEnd = text.endsWith('\n') ? '' : lineEnd;
    const statements = statementsOf(text + missingEnd);
    const added = new Map<Statement | undefined, string[]>();

    const contents = new Map<string, Statement[]>();
    const within = (path: KeyPath): Statement[] => contents.get(idOf(path)) ?? [];
    function list(statement: Statement): void {
        for (const id of outerPathsOf(statement.path).map(idOf)) {
            if (!contents.get(id)?.push(statement)) contents.set(id, [statement]);
        }
    }
    statements.filter(({ kind }) => kind !== 'filler').forEach(list);

    function keyAt(path: KeyPath): Statement | undefined {
        const [first] = within(path);
        return first?.kind === 'key' && first.path.length === path.length ? first : undefined;
    }

    function addAfter(statement: Statement | undefined, lines: string[]): void {
        const passage = lines.join(lineEnd) + lineEnd;
        if (!added.get(statement)?.push(passage)) added.set(statement, [passage]);
    }

    /** For a table that so far only its inner tables imply. */
    function addHeader(table: KeyPath): Statement {
        const header: Statement = { kind: 'header', table, path: table, tokens: [] };
        statements.push(header);
        list(header);
        addAfter(header, tableLinesOf(table, {}));
        return header;
    }

    /** Right after the last key, since the lines below that are often a commented-out table. */
    function addKey(path: KeyPath, value: ConfigValue): void {
        const parent = path.slice(0, -1);
        const last = within(parent).findLast(({ table }) => table.length <= parent.length) ?? addHeader(parent);
        const indent = /^[ \t]*/.exec(last.tokens[0] ?? '')?.[0];
        addAfter(last, [indent + keyLineOf(path.slice(last.table.length), value)]);
    }

    return {
        keyHolding: (path) => outerPathsOf(path).find(keyAt),
        replace(key, before, value) {
            const statement = keyAt(key);
            if (statement) statement.tokens = withLiteral(statement.tokens, (old) => rewriteValue(old, before, value));
        },
        remove(path) {
            for (const statement of within(path)) {
                statement.tokens = commentsOf(statement.tokens.join('')).map((comment) => comment + lineEnd);
            }
        },
        add(path, value) {
            if (!takesHeader(path, value)) return addKey(path, value);
            const scope = path.every(isString) ? statements : within(path.slice(0, -1));
            addAfter(scope.at(-1), tableLinesOf(path, value));
        },
        toText() {
            const edited = statements.flatMap((own) => own.tokens.concat(added.get(own) ?? [])).join('');
            return edited.slice(0, edited.length - missingEnd.length);
        },
    };
}
