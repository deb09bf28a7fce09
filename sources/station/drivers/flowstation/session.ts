import { isEqual } from 'es-toolkit';
import { ANSWER_TIMEOUT_MS, type Http, type HttpReply, type HttpRequest } from '@/station/link/http';
import type { SignedSend } from '@/station/link/stationApi';
import type { Access } from '@/station/model/access';
import { StationError } from '@/station/model/stationError';

export interface FlowSession {
    send: SignedSend;
    headers(): Record<string, string>;
    /** Lets a refused login be tried once more, when the operator asks for it. */
    forgetRefusal(): void;
}

/** What is known about one address and login. A cookie is never sent anywhere else. */
interface Login {
    access: Access;
    cookie: string | null;
    underWay: Promise<void> | null;
    refused: boolean;
    /** When each login that got no answer was sent. The station may have counted every one as a failure. */
    unconfirmed: number[];
}

const ASKS_FOR_LOGIN = 'please log in';
const SAFE_FAILURES = 4;
const FAILURES_LAPSE_MS = 30 * 60_000;

/** Holds back a login that could be the fifth failure, until the station has forgotten the others. */
function countAttempt(login: Login): void {
    if (login.unconfirmed.every((at) => performance.now() - at > FAILURES_LAPSE_MS)) login.unconfirmed = [];
    if (login.unconfirmed.length >= SAFE_FAILURES) throw new StationError('noAnswer');
    login.unconfirmed.push(performance.now());
}

async function logIn(http: Http, login: Login): Promise<void> {
    const { address, credentials } = login.access;
    // Five failures lock the operator out, so a refused password is never sent again unasked.
    if (credentials.method !== 'login' || login.refused) throw new StationError('loginRejected');
    countAttempt(login);

    // A form, because the station does not decode the escapes in a JSON password.
    const form = new URLSearchParams({ user: credentials.username, password: credentials.password });
    const body = { text: form.toString(), type: 'application/x-www-form-urlencoded' };
    const reply = await http(address, { method: 'POST', path: '/api/login', body });

    login.unconfirmed = [];
    if (reply.status === 429) throw new StationError('lockedOut', /(\d+)s/.exec(reply.text)?.[1]);
    login.refused = reply.status === 401;
    login.cookie = /fs_session=\w+/.exec(reply.header('set-cookie'))?.[0] ?? null;
    if (!login.cookie) throw new StationError(login.refused ? 'loginRejected' : 'badReply');
}

function cookieHeader({ cookie }: Login): Record<string, string> {
    return cookie ? { Cookie: cookie } : {};
}

/** FlowStation's cookie login. The station forgets it at each restart, so a 401 leads to one silent login. */
export function createSession(http: Http, access: () => Access): FlowSession {
    let known: Login | null = null;

    function currentLogin(): Login {
        if (!known || !isEqual(known.access, access())) {
            known = { access: access(), cookie: null, underWay: null, refused: false, unconfirmed: [] };
        }
        return known;
    }

    async function send(request: HttpRequest): Promise<HttpReply> {
        const login = currentLogin();
        const deadline = performance.now() + (request.timeoutMs ?? ANSWER_TIMEOUT_MS);
        const sendInTime = async (): Promise<HttpReply> => {
            const timeoutMs = Math.ceil(deadline - performance.now());
            if (timeoutMs <= 0) throw new StationError('noAnswer');
            const headers = { ...request.headers, ...cookieHeader(login) };
            return http(login.access.address, { ...request, headers, timeoutMs });
        };

        const cookieSent = login.cookie;
        const reply = await sendInTime();
        if (reply.status !== 401) return reply;
        // On another network the same address can be another device, which must not be given the password.
        if (!reply.text.includes(ASKS_FOR_LOGIN)) throw new StationError('notAStation');

        if (login.cookie === cookieSent) {
            login.underWay ??= logIn(http, login).finally(() => (login.underWay = null));
            await login.underWay;
        }
        // A 401 means that the station did not act, so sending again repeats nothing.
        const second = await sendInTime();
        if (second.status === 401) throw new StationError(login.refused ? 'loginRejected' : 'badReply');
        return second;
    }

    return {
        send,
        headers: () => cookieHeader(currentLogin()),
        forgetRefusal() {
            Object.assign(currentLogin(), { refused: false, unconfirmed: [] });
        },
    };
}
