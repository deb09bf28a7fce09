import type { IntegrationKind } from '@/station/model/integrations';
import type { words } from '@/text';

type FormWords = typeof words.integrations.form;
export type SettingKey = keyof FormWords['fields'];

/** Which config keys stand together. Each key's type, unit and range come from the config catalogue. */
export interface SettingGroup {
    /** `advanced` is shown on request. */
    name?: keyof FormWords['groups'];
    /** A switch that comes first, and hides the other keys while it is off. */
    gate?: SettingKey;
    keys: readonly SettingKey[];
}

export const LAYOUTS: Record<IntegrationKind, readonly SettingGroup[]> = {
    bot: [
        { keys: ['enabled', 'bot_token', 'chat_ids'] },
        {
            name: 'alerts',
            keys: [
                'alert_connect',
                'alert_disconnect',
                'alert_t351',
                'alert_lip',
                'alert_backhaul',
                'alert_critical_logs',
                'alert_health',
            ],
        },
    ],
    paging: [
        { keys: ['enabled'] },
        { name: 'receiving', gate: 'rwth_core_enabled', keys: ['rwth_core_callsign', 'rwth_core_authkey'] },
        { name: 'sending', keys: ['username', 'password'] },
        {
            name: 'bySds',
            gate: 'forward_sds',
            keys: ['ric_issi_routes', 'ric_gssi_routes', 'sds_dest_issi', 'sds_dest_is_group', 'sds_allowed_rics'],
        },
        {
            name: 'byCallout',
            gate: 'forward_callout',
            keys: [
                'callout_dest_issi',
                'callout_allowed_rics',
                'callout_source_issi',
                'callout_text_prefix',
                'callout_incident_base',
            ],
        },
        { name: 'byBot', gate: 'forward_telegram', keys: ['telegram_allowed_rics', 'telegram_prefix'] },
        {
            name: 'advanced',
            keys: [
                'api_url',
                'rwth_core_host',
                'rwth_core_port',
                'rwth_core_device',
                'rwth_core_version',
                'rwth_messages_limit',
                'poll_interval_secs',
                'sds_source_issi',
            ],
        },
    ],
    geoalarm: [
        { keys: ['enabled'] },
        { name: 'area', keys: ['flowstation_lat', 'flowstation_lon', 'radius_m', 'cooldown_secs'] },
        { name: 'watched', keys: ['trigger_tetra', 'trigger_meshcom'] },
        { name: 'bySds', gate: 'forward_sds', keys: ['sds_dest_issi', 'sds_dest_is_group', 'sds_source_issi'] },
        {
            name: 'byCallout',
            gate: 'forward_tpg2200',
            keys: [
                'tpg2200_dest_issi',
                'tpg2200_source_issi',
                'tpg2200_text_prefix',
                'tpg2200_incident_base',
                'tpg2200_max_text_chars',
            ],
        },
        { name: 'byBot', gate: 'forward_telegram', keys: ['telegram_prefix'] },
        { name: 'byPhone', gate: 'forward_sip', keys: ['sip_title_prefix'] },
        {
            name: 'advanced',
            keys: [
                'tetra_issi_whitelist',
                'tetra_issi_blacklist',
                'meshcom_source_whitelist',
                'meshcom_source_blacklist',
            ],
        },
    ],
    sip: [
        { keys: ['enabled'] },
        { name: 'exchange', keys: ['remote_host', 'remote_port', 'register', 'local_user', 'auth_user', 'password'] },
        { name: 'dialling', keys: ['outbound_prefix', 'strip_outbound_prefix', 'service_numbers', 'inbound_prefix'] },
        {
            name: 'advanced',
            keys: ['realm', 'from_domain', 'contact_host', 'bind_addr', 'bind_port', 'rtp_port_min', 'rtp_port_max'],
        },
    ],
    weather: [
        { keys: ['enabled', 'service_issi'] },
        {
            name: 'timed',
            gate: 'periodic_enabled',
            keys: ['periodic_icao', 'periodic_issi', 'periodic_is_group', 'periodic_interval_secs'],
        },
    ],
    deskphone: [
        { keys: ['enabled', 'endpoints'] },
        { name: 'exchange', keys: ['ami_host', 'ami_port', 'ami_username', 'ami_password'] },
        { name: 'shown', keys: ['notify_sds', 'notify_dapnet', 'notify_telegram'] },
        {
            name: 'advanced',
            keys: [
                'sds_directions',
                'sds_allowed_issis',
                'dapnet_allowed_rics',
                'title_prefix',
                'max_text_chars',
                'notify_event',
                'content_type',
                'subscription_state',
                'connect_timeout_secs',
            ],
        },
    ],
};
