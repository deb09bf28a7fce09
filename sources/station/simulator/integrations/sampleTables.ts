/** Integrations that the simulated station comes with, so that their screens have something to show. */
export const SAMPLE_INTEGRATIONS = {
    telegram_alerts: { enabled: true, bot_token: '0:simulated-secret', chat_ids: [1001] },
    dapnet: {
        enabled: true,
        rwth_core_host: 'paging.example.invalid',
        rwth_core_callsign: 'db0demo',
        rwth_core_authkey: 'simulated-secret',
    },
    geoalarm: { enabled: true, flowstation_lat: 50.2317, flowstation_lon: 8.4572, forward_telegram: true },
    asterisk: { enabled: true, remote_host: 'pbx.example.invalid', password: 'simulated-secret' },
};
