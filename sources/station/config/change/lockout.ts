import type { Access, Credentials } from '@/station/model/access';
import type { ConfigTable, KeyPath } from '@/station/model/config';
import { isMask } from '../document/secrets';
import { changesBetween, isTable, tableAt } from '../document/values';
import { keySpecAt } from '../rules/catalogue';

/** A way in which a config that the station accepts can still cut the app off at the next start. */
export type CutOff =
    | 'noDashboard'
    | 'notABaseStation'
    | 'port'
    | 'bind'
    | 'login'
    | 'noLogin'
    | 'otherKeys'
    | 'unknown'
    | 'uncheckedKeys';

const DASHBOARD = ['dashboard'];
const EVERY_ADDRESS = '0.0.0.0';

function dashboardOf(values: ConfigTable | null): ConfigTable {
    return { port: 8080, bind: EVERY_ADDRESS, ...tableAt(values, DASHBOARD) };
}

export function cutOffsOf(present: ConfigTable | null, next: ConfigTable, retyped: readonly KeyPath[]): CutOff[] {
    if (!isTable(next.dashboard)) return !present || present.dashboard ? ['noDashboard'] : [];
    if (!present) return ['unknown'];

    const [before, after] = [dashboardOf(present), dashboardOf(next)];
    const changed = [...changesBetween(before, after, DASHBOARD).map(({ path }) => path), ...retyped];
    const has = (key: string): boolean => changed.some((path) => path[0] === DASHBOARD[0] && path[1] === key);
    const applies: Partial<Record<CutOff, boolean>> = {
        notABaseStation: present.stack_mode !== next.stack_mode && next.stack_mode !== 'Bs',
        port: has('port'),
        bind: has('bind') && after.bind !== EVERY_ADDRESS,
        [after.password === undefined ? 'noLogin' : 'login']: has('username') || has('password'),
        // Forks keep their TLS and network rules here.
        otherKeys: changed.some((path) => path[0] === DASHBOARD[0] && !keySpecAt(path)),
    };
    return (Object.keys(applies) as CutOff[]).filter((cutOff) => applies[cutOff]);
}

function credentialsUnder({ username, password }: ConfigTable, known: Credentials): Credentials {
    if (known.method === 'token') return known;
    if (typeof username !== 'string' || typeof password !== 'string') return { method: 'none' };
    if (isMask(password)) return known.method === 'login' ? { ...known, username } : known;
    return { method: 'login', username, password };
}

/** How to reach the station once it runs on `next`, given how it is reached on `present`. */
export function accessUnder(next: ConfigTable, present: ConfigTable | null, known: Access): Access {
    if (!isTable(next.dashboard)) return known;
    const after = dashboardOf(next);
    // Another port than the station's own is a proxy's or a router's, which the config does not move.
    const isDirect = !present || known.address.port === dashboardOf(present).port;
    const port = isDirect && typeof after.port === 'number' ? after.port : known.address.port;
    return { address: { ...known.address, port }, credentials: credentialsUnder(after, known.credentials) };
}
