import { memo } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import type { Plan } from '@/station/config/change/plan';
import { nameOf } from '@/station/config/document/values';
import { words } from '@/text';
import { describeObjection } from '../describe';

const labels = words.config.review;
const MAX_PROBLEMS_SHOWN = 10;

export const PlanNotices = memo(function PlanNotices({ plan: { problems, cutOffs, lostComments } }: { plan: Plan }) {
    const risks = cutOffs.filter((cutOff) => cutOff !== 'noLogin').map((cutOff) => labels.cutOffs[cutOff]);
    return (
        <>
            {problems.slice(0, MAX_PROBLEMS_SHOWN).map((problem, index) => (
                <NoticeStrip
                    key={index}
                    tone="danger"
                    title={labels.problem(nameOf(problem.path))}
                    body={describeObjection(problem)}
                />
            ))}
            {risks.length > 0 && <NoticeStrip tone="warning" title={labels.cutOffTitle} body={risks.join('\n')} />}
            {cutOffs.includes('noLogin') && (
                <NoticeStrip tone="warning" title={labels.openTitle} body={labels.cutOffs.noLogin} />
            )}
            {lostComments.length > 0 && (
                <NoticeStrip tone="warning" title={labels.lostComments} body={lostComments.join('\n')} />
            )}
        </>
    );
});
