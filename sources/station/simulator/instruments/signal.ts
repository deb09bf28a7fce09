import { mean, range, sumBy } from 'es-toolkit';
import { merOf, type IqPoint, type RfFrame, type TxQuality } from '@/station/model/instruments';
import type { Carrier } from '@/station/model/status';
import type { Random } from '../random';

const SPAN_HZ = 600_000;
const BIN_COUNT = 512;
const SYMBOL_COUNT = 256;
const SYMBOL_RATE_HZ = 18_000;
const ROLL_OFF = 0.35;

const CHANNEL_DBFS = -24;
const SKIRT_DBFS = -78;
const SKIRT_DB_PER_HZ = 1 / 1400;
const NOISE_DBFS = -113;

const toPower = (dbfs: number): number => 10 ** (dbfs / 10);

/** The power that a root-raised-cosine filter passes. */
function channelShape(offsetHz: number): number {
    const intoSlope = (offsetHz / SYMBOL_RATE_HZ - (1 - ROLL_OFF) / 2) / ROLL_OFF;
    if (intoSlope <= 0) return 1;
    return intoSlope < 1 ? (1 + Math.cos(Math.PI * intoSlope)) / 2 : 0;
}

function carrierPower(offsetHz: number): number {
    return toPower(CHANNEL_DBFS) * channelShape(offsetHz) + toPower(SKIRT_DBFS - offsetHz * SKIRT_DB_PER_HZ);
}

/** π/4-DQPSK: each symbol turns the phase by an odd number of eighths. */
function drawSymbols(evmPct: number, random: Random): IqPoint[] {
    const deviation = evmPct / 100 / Math.SQRT2;
    let phase = 0;
    return range(SYMBOL_COUNT).map(() => {
        phase += ((1 + 2 * Math.floor(random.between(0, 4))) * Math.PI) / 4;
        return [Math.cos(phase) + random.noise(deviation), Math.sin(phase) + random.noise(deviation)];
    });
}

export interface RfMeasurement {
    frame: RfFrame;
    quality: TxQuality;
}

export function measureSignal(carriers: readonly Carrier[], usualEvmPct: number, random: Random): RfMeasurement {
    const carriersHz = carriers.map(({ downlinkHz }) => downlinkHz ?? 0);
    const centerHz = mean(carriersHz);
    const evmPct = usualEvmPct * (1 + 0.04 * Math.sin(Date.now() / 7000) + random.noise(0.012));
    const binsDbfs = range(BIN_COUNT).map((bin) => {
        const hz = centerHz + (bin / BIN_COUNT - 0.5) * SPAN_HZ;
        const power = toPower(NOISE_DBFS) + sumBy(carriersHz, (carrierHz) => carrierPower(Math.abs(hz - carrierHz)));
        return 10 * Math.log10(power) + random.noise(2);
    });

    return {
        frame: {
            centerHz,
            spanHz: SPAN_HZ,
            binsDbfs,
            iq: drawSymbols(evmPct, random),
            iqCarrier: carriers[0]?.number ?? null,
        },
        quality: {
            evmPct,
            merDb: merOf(evmPct),
            merIsDerived: false,
            paprDb: 3.3 + 10 * Math.log10(carriers.length) + random.noise(0.06),
            carrierLeakageDb: -41 + random.noise(0.3),
            occupiedBandwidthHz: Math.max(...carriersHz) - Math.min(...carriersHz) + 21_100,
            amplitudeImbalanceDb: 0.03,
            phaseImbalanceDeg: 0.2,
        },
    };
}
