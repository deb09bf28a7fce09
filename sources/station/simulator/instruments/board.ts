import type { Gain, Sensor, StationDetails } from '@/station/model/instruments';
import type { Random } from '../random';

export interface BoardReadings {
    voltageV: number;
    currentA: number;
    powerW: number;
    cpuTempC: number;
    sdrTempC: number;
    sensors: Sensor[];
    txGains: Gain[];
    rxGains: Gain[];
}

export const COMPUTER = {
    hostname: 'tetra-bs',
    os: 'Debian GNU/Linux 12 (bookworm)',
    sdr: 'SXceiver',
    cpuModel: 'Cortex-A76',
    cpuCores: 4,
    memoryUsedMb: 412,
    memoryTotalMb: 4045,
} satisfies Partial<StationDetails>;

const drift = (periodS: number): number => Math.sin((2 * Math.PI * Date.now()) / (periodS * 1000));

function rail(name: string, volts: number, amps: number): Sensor[] {
    return [
        { kind: 'voltage', name, value: volts },
        { kind: 'current', name, value: amps },
        { kind: 'power', name, value: volts * amps },
    ];
}

/** A Raspberry Pi 5 with an SDR, at a CPU load from 0 to 1. */
export function readBoard(load: number, random: Random): BoardReadings {
    const coreA = 1.5 + 4 * load + random.noise(0.04);
    const powerW = 0.872 * coreA + 1.8 * 0.161 + 3.328 * 0.11;
    const voltageV = 5.14 - 0.012 * powerW + random.noise(0.003);
    const cpuTempC = 48 + 14 * load + 1.2 * drift(170) + random.noise(0.15);
    return {
        voltageV,
        currentA: powerW / voltageV,
        powerW,
        cpuTempC,
        sdrTempC: 44 + 0.9 * drift(410),
        sensors: [
            ...rail('VDD_CORE', 0.872, coreA),
            { kind: 'voltage', name: 'EXT5V', value: voltageV },
            ...rail('1V8_SYS', 1.8, 0.161),
            ...rail('3V3_SYS', 3.328, 0.11),
            { kind: 'temperature', name: 'cpu_thermal temp1', value: cpuTempC },
        ],
        txGains: [
            { stage: 'DAC', db: 9 },
            { stage: 'MIXER', db: 30 },
        ],
        rxGains: [
            { stage: 'LNA', db: 42 },
            { stage: 'PGA', db: 16 },
        ],
    };
}
