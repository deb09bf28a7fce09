import dayjs from 'dayjs';
import { words } from '.';

const { time, unknown } = words.common;

/** The time of day, with the date before it unless it is today. */
export function formatMoment(at: number, precision: 'minutes' | 'seconds' = 'minutes'): string {
    const moment = dayjs(at);
    const clock = precision === 'minutes' ? time.clock : time.clockWithSeconds;
    if (moment.isSame(dayjs(), 'day')) return moment.format(clock);
    return moment.format(`${moment.isSame(dayjs(), 'year') ? time.day : time.dayWithYear} ${clock}`);
}

export function markIfRough(timeText: string, isRough = false): string {
    return isRough ? time.roughly(timeText) : timeText;
}

/** A length of time in its largest whole unit. */
export function formatSpan(ms: number): string {
    const seconds = Math.max(0, Math.floor(ms / 1000));
    if (seconds < 60) return time.seconds(seconds);
    if (seconds < 3600) return time.minutes(Math.floor(seconds / 60));
    if (seconds < 48 * 3600) return time.hours(Math.floor(seconds / 3600));
    return time.days(Math.floor(seconds / 86_400));
}

export function formatAge(ms: number): string {
    return ms < 5000 ? time.justNow : time.ago(formatSpan(ms));
}

/** `0:07`, `12:30` or `1:02:03`. */
export function formatTimer(ms: number): string {
    const total = Math.max(0, Math.floor(ms / 1000));
    const hours = Math.floor(total / 3600);
    const minutes = Math.floor(total / 60) % 60;
    const pad = (part: number): string => String(part).padStart(2, '0');
    return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(total % 60)}`;
}

/** A reading with a true minus sign, or a dash when there is none. */
export function formatReading(value: number | null | undefined, decimals: number, unit?: string): string {
    if (value === null || value === undefined || !Number.isFinite(value)) return unknown;
    const figure = Number(value.toFixed(decimals)).toFixed(decimals).replace('-', '−');
    return unit ? `${figure} ${unit}` : figure;
}

/** Joins the parts that are there with a middle dot. */
export function joinParts(...parts: (string | number | null | undefined | false)[]): string {
    return parts.filter((part) => part || part === 0).join(' · ');
}

/** "2620001 DL0ALFA". The number leads and always shows, because a name can be out of date. */
export function formatRadio(issi: number | null, name: string | null): string {
    return issi === null ? unknown : `${issi} ${name ?? ''}`.trim();
}

/** "TG 91 Worldwide". */
export function formatTalkgroup(talkgroup: number, name: string | null): string {
    return `${words.common.talkgroupNumber(talkgroup)} ${name ?? ''}`.trim();
}

export function formatCoordinates({ lat, lon }: { lat: number; lon: number }): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
