import { z } from 'zod';
import { caption, figure } from '@/station/link/measurements';
import type { StationApi } from '@/station/link/stationApi';
import type { StationDetails } from '@/station/model/instruments';
import { hasFault } from '@/station/model/stationError';

const networkCodes = z.object({ mcc: figure, mnc: figure });

const computer = z.object({
    hostname: caption,
    os: caption,
    sdr_name: caption,
    cpu_model: caption,
    cpu_cores: figure,
    cpu_pct: figure,
    cpu_temp_c: figure,
    ram_used_mb: figure,
    ram_total_mb: figure,
    uptime_secs: figure,
});

export async function readDetails(api: StationApi): Promise<StationDetails> {
    const host = await api.json(computer, { path: '/api/system' });
    const codes = await api.json(networkCodes, { path: '/api/btsinfo' }).catch((error: unknown) => {
        if (hasFault(error, 'unsupported')) return { mcc: null, mnc: null };
        throw error;
    });
    return {
        ...codes,
        hostname: host.hostname,
        os: host.os,
        sdr: host.sdr_name,
        cpuModel: host.cpu_model,
        cpuCores: host.cpu_cores,
        cpuLoadPct: host.cpu_pct,
        cpuTempC: host.cpu_temp_c,
        memoryUsedMb: host.ram_used_mb,
        memoryTotalMb: host.ram_total_mb,
        hostUptimeS: host.uptime_secs,
    };
}
