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

function pushTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
    const list = lists.get(key);
    if (list) list.push(item);
    else lists.set(key, [item]);
}

export function openEditor(text: string): Editor {
    const lineEnd = text.includes('\r\n') ? '\r\n' : '\n';
    const missingEnd = text.endsWith('\n') ? '' : lineEnd;
    const statements = statementsOf(text + missingEnd);
    /** By the statement that they follow. Keys come first there, or a new header would capture them. */
    const newKeys = new Map<Statement | undefined, string[]>();
    const newTables = new Map<Statement | undefined, string[]>();

    const contents = new Map<string, Statement[]>();
    const within = (path: KeyPath): Statement[] => contents.get(idOf(path)) ?? [];
    function index(statement: Statement): void {
        for (const outer of outerPathsOf(statement.path)) pushTo(contents, idOf(outer), statement);
    }
    statements.filter(({ kind }) => kind !== 'filler').forEach(index);

    const tableText = (path: KeyPath, value: ConfigValue): string => tableLinesOf(path, value).join(lineEnd) + lineEnd;

    function keyAt(path: KeyPath): Statement | undefined {
        const [first] = within(path);
        return first?.kind === 'key' && first.path.length === path.length ? first : undefined;
    }

    /** For a table that so far only its inner tables imply. */
    function addHeader(table: KeyPath): Statement {
        const header: Statement = { kind: 'header', table, path: table, tokens: [tableText(table, {})] };
        statements.push(header);
        index(header);
        return header;
    }

    /** Right after the last key, since the lines below that are often a commented-out table. */
    function addKey(path: KeyPath, value: ConfigValue): void {
        const parent = path.slice(0, -1);
        const last = within(parent).findLast(({ table }) => table.length <= parent.length) ?? addHeader(parent);
        const indent = /^[ \t]*/.exec(last.tokens[0] ?? '')?.[0];
        pushTo(newKeys, last, indent + keyLineOf(path.slice(last.table.length), value) + lineEnd);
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
            pushTo(newTables, scope.at(-1), tableText(path, value));
        },
        toText() {
            const edited = statements
                .flatMap((own) => own.tokens.concat(newKeys.get(own) ?? [], newTables.get(own) ?? []))
                .join('');
            return edited.slice(0, edited.length - missingEnd.length);
        },
    };
}
