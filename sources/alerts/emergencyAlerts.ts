import { differenceBy, noop } from 'es-toolkit';
import type { Connection } from '@/station/connection';
import { radioNameOf } from '@/station/core';
import { isActive, type Incident } from '@/station/emergencies/incident';
import { isOnline, onOnline } from '@/station/model/link';
import { words } from '@/text';
import { formatCoordinates, formatMoment, joinParts } from '@/text/format';
import { headlineOf } from './incidentWords';
import type { AlertChannel, EmergencyAlert } from './services';

const REMIND_AFTER_MS = 60_000;
/** The record says what was alerted before. If it takes longer than this, an alert too many is the lesser harm. */
const RECORD_WAIT_MS = 1000;

function toAlert(connection: Connection, incident: Incident): EmergencyAlert {
    const { id, issi, at, position, end } = incident;
    const isReminder = incident.alertsGiven > 0;
    const body = joinParts(
        isReminder && words.alerts.stillActive,
        words.emergencies.raisedAt(formatMoment(at)),
        end && words.emergencies.endings[end.reason],
        position && formatCoordinates(position),
    );
    const title = headlineOf(incident, issi === null ? null : radioNameOf(connection, issi));
    return { id, issi, title, body, isReminder, isDemo: connection.isDemo };
}

/** Alerts once for each incident, and again if it is still active a minute later. Gives a wait for what is due. */
export function alertOnIncidents(connection: Connection, channel: AlertChannel): () => Promise<void> {
    const { incidents, driver, lifetime } = connection;
    const sending = new Map<string, Promise<void>>();
    const reminders = new Map<string, ReturnType<typeof setTimeout>>();
    const overdue = new Set<string>();
    let hasStarted = false;

    function isDue(incident: Incident): boolean {
        const isStillActive = isActive(incident) && isOnline(driver.link);
        return incident.alertsGiven === 0 || (incident.alertsGiven === 1 && isStillActive && overdue.has(incident.id));
    }

    function planReminder(id: string): void {
        const timer = setTimeout(() => {
            overdue.add(id);
            review();
        }, REMIND_AFTER_MS);
        reminders.set(id, timer);
    }

    /** It counts only once it is out, so one that failed or was cut off is given at the next chance. */
    function send(incident: Incident): void {
        const sent = channel
            .notify(toAlert(connection, incident))
            .then(() => incidents.noteAlerts(incident.id, incident.alertsGiven + 1), noop)
            .finally(() => sending.delete(incident.id));
        sending.set(incident.id, sent);
    }

    function review(): void {
        if (!hasStarted || lifetime.aborted) return;
        for (const incident of incidents.attention.getState()) {
            if (!reminders.has(incident.id)) planReminder(incident.id);
            if (!sending.has(incident.id) && isDue(incident)) send(incident);
        }
    }

    function retire({ id }: Incident): void {
        clearTimeout(reminders.get(id));
        reminders.delete(id);
        overdue.delete(id);
        channel.withdraw(id).catch(noop);
    }

    function start(): void {
        clearTimeout(recordWait);
        hasStarted = true;
        review();
    }

    const recordWait = setTimeout(start, RECORD_WAIT_MS);
    const started = incidents.ready.then(start);
    onOnline(driver.link, review);
    incidents.attention.subscribe((now, before) => {
        differenceBy(before, now, ({ id }) => id).forEach(retire);
        review();
    });
    lifetime.addEventListener('abort', () => {
        clearTimeout(recordWait);
        // A tap would open the emergencies of whichever station comes next.
        incidents.attention.getState().forEach(retire);
    });

    return async () => {
        await started;
        await Promise.all(sending.values());
        await incidents.saved();
    };
}
