import type { Unsubscribe } from './events';

export const MAX_IQ_POINTS = 512;

/** The ideal symbols lie on the unit circle. */
export type IqPoint = readonly [i: number, q: number];

/** One look at the signal. */
export interface RfFrame {
    centerHz: number;
    spanHz: number;
    /** From low to high frequency, with the centre at the middle index. */
    binsDbfs: readonly number[];
    iq: readonly IqPoint[];
    /** The number of the carrier that the symbols were taken from. */
    iqCarrier: number | null;
}

/** Null is not measured. */
export interface TxQuality {
    evmPct: number | null;
    merDb: number | null;
    merIsDerived: boolean;
    paprDb: number | null;
    carrierLeakageDb: number | null;
    occupiedBandwidthHz: number | null;
    amplitudeImbalanceDb: number | null;
    phaseImbalanceDeg: number | null;
}

export const SDR_STATES = ['ok', 'degraded', 'down'] as const;
export type SdrState = (typeof SDR_STATES)[number];

/** Whichever parts the station sent together. */
export interface RfReport {
    frame?: RfFrame;
    quality?: TxQuality;
    sdrState?: SdrState | null;
}

export const SENSOR_KINDS = ['temperature', 'voltage', 'current', 'power'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

/** In °C, V, A or W. */
export interface Sensor {
    name: string;
    kind: SensorKind;
    value: number;
}

export interface Gain {
    stage: string;
    db: number;
}

export const GAUGES = ['voltage', 'current', 'power', 'cpuTemperature', 'sdrTemperature'] as const;
export type Gauge = (typeof GAUGES)[number];

export interface GaugeReading {
    value: number;
    /** The sensor that stands for this gauge, on a station that has several. */
    sensor?: string;
    /** Worked out by the app from other readings. */
    isDerived?: boolean;
}

/** The slow readings. A part that is left out stays as it was, and a null gauge has no reading. */
export interface VitalsReport {
    gauges: Partial<Record<Gauge, GaugeReading | null>>;
    sensors?: readonly Sensor[];
    txGains?: readonly Gain[];
    rxGains?: readonly Gain[];
    /** From a station that says so apart from its list of carriers. */
    secondaryCarrier?: boolean | null;
}

/** The cell, and the computer that it runs on. */
export interface StationDetails {
    mcc: number | null;
    mnc: number | null;
    hostname: string | null;
    os: string | null;
    sdr: string | null;
    cpuModel: string | null;
    cpuCores: number | null;
    cpuLoadPct: number | null;
    cpuTempC: number | null;
    memoryUsedMb: number | null;
    memoryTotalMb: number | null;
    hostUptimeS: number | null;
}

export interface Instruments {
    /** Whether the plots show the signal as generated, before the SDR sends it. */
    plotsGeneratedSignal: boolean;
    /** RF frames cost nothing while nobody watches. */
    watchRf(listener: (report: RfReport) => void): Unsubscribe;
    /** The first report of a connection follows its snapshot. */
    onVitals(listener: (report: VitalsReport) => void): void;
    /** Costs the station real work, so ask seldom. */
    readDetails(): Promise<StationDetails>;
}

export function merOf(evmPct: number): number {
    return -20 * Math.log10(evmPct / 100);
}

/** An EVM of 0 means not measured. A missing MER is derived from the EVM. */
export function modulationOf(
    evmPct: number | null,
    merDb: number | null,
): Pick<TxQuality, 'evmPct' | 'merDb' | 'merIsDerived'> {
    if (evmPct === null) return { evmPct, merDb, merIsDerived: false };
    if (evmPct <= 0) return { evmPct: null, merDb: null, merIsDerived: false };
    return { evmPct, merDb: merDb ?? merOf(evmPct), merIsDerived: merDb === null };
}

export function readingOf(value: number | null): GaugeReading | null {
    return value === null ? null : { value };
}
