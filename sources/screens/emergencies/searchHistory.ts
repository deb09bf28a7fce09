import dayjs from 'dayjs';
import { deburr } from 'es-toolkit';
import { radioNameOf, talkgroupNameOf, type StationCore } from '@/station/core';
import type { Incident } from '@/station/emergencies/incident';
import { words } from '@/text';
import { joinParts } from '@/text/format';

const { time, talkgroupNumber } = words.common;

const squeeze = (text: string): string => deburr(text).toLowerCase().replace(/[\s-]/g, '');

function textOf(core: StationCore, { issi, call, at, end }: Incident): string {
    return joinParts(
        issi && joinParts(issi, radioNameOf(core, issi)),
        call && joinParts(words.emergencies.call, call.peer),
        call?.talkgroup && joinParts(talkgroupNumber(call.talkgroup), talkgroupNameOf(core, call.talkgroup)),
        dayjs(at).format(`${time.dayWithYear} ${time.clock}`),
        end && words.emergencies.endings[end.reason],
    );
}

/** The incidents that match, newest first. Spaces, letter case and accents do not count. */
export function searchHistory(core: StationCore, history: readonly Incident[], query: string): Incident[] {
    const wanted = squeeze(query);
    const found = history.filter((incident) => !wanted || squeeze(textOf(core, incident)).includes(wanted));
    return found.sort((a, b) => b.at - a.at);
}
