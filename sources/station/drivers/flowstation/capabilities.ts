import type { Capabilities } from '@/station/model/capabilities';
import { hasRelease, type FlowIdentity } from './identity';

export function capabilitiesOf(identity: FlowIdentity | null): Capabilities {
    return {
        sdsAlphabet: 'latin1',
        kickedRadiosReturn: true,
        regroupNameLength: 15,
        reportsRegroupAnswer: hasRelease(identity, '0.3.9'),
        broadcasts: 'carousel',
    };
}
