import { noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { forEachConnection, type StationHost } from '@/station/host';
import { isOnline } from '@/station/model/link';
import { keepValue } from '@/storage/keptValue';
import type { Readable } from '@/storage/readable';
import type { AlertServices, Permission } from './services';

/** Whether the app may notify. Null until the system has said. */
export interface NotificationPermission extends Readable<Permission | null> {
    /** True while it is the moment to give the reason and ask: a real station is up, calm, and nobody has answered. */
    isOfferDue: Readable<boolean>;
    request(): Promise<void>;
    /** The app does not bring it up again, and Settings keeps the way back. */
    decline(): void;
}

export function followPermission(host: StationHost, services: AlertServices): NotificationPermission {
    const { setState, ...permission } = createStore<Permission | null>(() => null);
    const isOfferDue = createStore(() => false);
    const answered = keepValue(host.preferences, 'notificationsOffered', { version: 1, schema: z.boolean() }, false);
    let mayOffer = false;

    function review(): void {
        const station = host.current.getState();
        const isUp = station !== null && !station.isDemo && isOnline(station.driver.link);
        const isCalm = isUp && station.incidents.attention.getState().length === 0;
        isOfferDue.setState(mayOffer && isCalm && permission.getState() === 'askable');
    }

    function noteAnswer(): void {
        mayOffer = false;
        review();
        answered.update(() => true).catch(noop);
    }

    const refresh = (): Promise<void> => services.readPermission().then((read) => setState(read, true), noop);

    void refresh();
    void answered.ready.then(() => {
        mayOffer = !answered.getState();
        review();
    });
    // The operator may be coming back from the system settings.
    host.inForeground.subscribe((inForeground) => inForeground && refresh());
    permission.subscribe(review);
    host.current.subscribe(review);
    forEachConnection(host, ({ live, incidents }) =>
        [live.link, incidents.attention].forEach((store) => store.subscribe(review)),
    );

    return {
        ...permission,
        isOfferDue,
        decline: noteAnswer,
        async request() {
            noteAnswer();
            await services.askPermission();
            await refresh();
        },
    };
}
