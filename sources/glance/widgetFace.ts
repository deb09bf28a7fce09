import dayjs from 'dayjs';
import type { Instant } from '@/station/model/identity';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { linkTo } from './nativeNames';
import type { Reading, Summary } from './summary';

export const STALE_AFTER_MS = 10 * 60_000;

export interface WidgetFigure {
    label: string;
    value: string;
    isTrouble: boolean;
    link: string;
}

/** A summary in words, so that every layout says the same. It holds no null, which iOS cannot store for a widget. */
export interface WidgetFace {
    title: string;
    link: string;
    /** What matters most, and what comes next, for layouts with room for a line or two. */
    headline: string;
    detail: string;
    isEmergency: boolean;
    isStale: boolean;
    /** Empty when there is no reading. */
    figures: WidgetFigure[];
    /** A layout that can count by itself shows the label and the time since. Others show the stamp or clock. */
    age?: { label: string; since: Instant; stamp: string; clock: string };
}

const labels = words.glance.widget;
const { brewStates } = words.dashboard;

function blankFace(title: string, headline: string, detail: string): WidgetFace {
    return { title, headline, detail, link: linkTo('/'), isEmergency: false, isStale: false, figures: [] };
}

function figuresOf({ radios, calls, brew }: Reading): WidgetFigure[] {
    const brewState = brew ? brewStates[brew] : words.common.unknown;
    return [
        { label: labels.radios, value: String(radios), isTrouble: false, link: linkTo('/radios') },
        { label: labels.calls, value: String(calls), isTrouble: false, link: linkTo('/calls') },
        { label: words.dashboard.brew, value: brewState, isTrouble: brew === 'down', link: linkTo('/health') },
    ];
}

function leadOf({ radios, calls, brew, emergencies }: Reading): Pick<WidgetFace, 'headline' | 'detail' | 'link'> {
    if (emergencies.length > 0) {
        const active = emergencies.filter(({ isActive }) => isActive);
        const [listed, count] =
            active.length > 0 ? [active, labels.emergencies] : [emergencies, labels.endedEmergencies];
        return {
            headline: count(listed.length),
            detail: listed.map(({ radio }) => radio).join(', '),
            link: linkTo('/emergencies'),
        };
    }
    const detail = joinParts(labels.callCount(calls), brew && labels.brew(brewStates[brew]));
    return { headline: labels.radioCount(radios), detail, link: linkTo('/') };
}

export function widgetFace(summary: Summary | null, now: Instant): WidgetFace {
    if (!summary) return blankFace(words.common.appName, labels.noStation, labels.addStation);
    const { station, isOffline, reading } = summary;
    if (!reading) return blankFace(station, isOffline ? labels.ages.offline : labels.noData, labels.connect);

    const isStale = isOffline || now - reading.at >= STALE_AFTER_MS;
    const label = labels.ages[isOffline ? 'offline' : isStale ? 'stale' : 'current'];
    const clock = dayjs(reading.at).format(words.common.time.clock);
    // With its day, because a widget may not be drawn again until tomorrow.
    const moment = `${dayjs(reading.at).format(words.common.time.day)} ${clock}`;
    return {
        ...leadOf(reading),
        title: station,
        isEmergency: reading.emergencies.length > 0,
        isStale,
        figures: figuresOf(reading),
        age: { label, since: reading.at, clock, stamp: isStale ? joinParts(label, moment) : words.glance.asOf(moment) },
    };
}
