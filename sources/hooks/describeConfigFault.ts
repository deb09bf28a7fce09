import type { ConfigFault } from '@/station/model/config';
import { words } from '@/text';

const { faults } = words.config;

export function describeConfigFault(fault: ConfigFault): string {
    switch (fault.kind) {
        case 'syntax':
            return faults.syntax(fault.reason, fault.line);
        case 'tooLarge':
            return faults.tooLarge[fault.what];
        case 'strandedMasks':
            return faults.strandedMasks(fault.keys);
        case 'otherSyntax':
            return faults.otherSyntax(fault.found, fault.expected);
        case 'otherSchema':
            return faults.otherSchema(fault.found, fault.expected);
        case 'missingTables':
            return faults.missingTables(fault.tables);
        case 'severalConfigs':
            return faults.severalConfigs(fault.names);
        default:
            return faults[fault.kind];
    }
}
