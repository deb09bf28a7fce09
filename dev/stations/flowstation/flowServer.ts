import type { Simulator } from '@/station/simulator';
import type { Audience } from '../audience';
import type { Answer, StandInRequest } from '../standIn';
import type { Gate } from './gate';
import type { Journal } from './journal';

/** What each part of the FlowStation stand-in works with. */
export interface FlowServer {
    simulator: Simulator;
    audience: Audience;
    journal: Journal;
    gate: Gate;
    /**
     * Answers any request line that contains the pattern, such as `POST /api/config`, as the real server does. The
     * longest pattern wins, and a trailing space makes one exact.
     */
    route(pattern: string, answer: (request: StandInRequest) => Answer): void;
    command(type: string, run: (command: Record<string, unknown>) => void): void;
}
