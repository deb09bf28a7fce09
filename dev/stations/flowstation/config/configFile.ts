import type { Login } from '../gate';

function loginLines(login: Login | null): string {
    if (!login) return '# Without a username and a password, anyone who reaches the port is let in.';
    return `username = ${JSON.stringify(login.username)}\npassword = ${JSON.stringify(login.password)}`;
}

/** Laid out as operators' files are: mostly comments, with the optional parts commented out. */
export function configFileFor(login: Login | null): string {
    return `# Stand-in station. Every identity and secret here is made up.
# Changes take effect at the next start.

config_version = "0.6"

# A base station is "Bs".
stack_mode = "Bs"

# ---- Radio hardware ----

[phy_io]
backend = "SoapySdr"

[phy_io.soapysdr]
# Both must agree with the carrier that [cell_info] describes.
tx_freq = 438025000
rx_freq = 433025000

# Wide enough for a second carrier beside the first.
sample_rate = 600000

# Gains in dB, named after the stages of the SDR.
rx_gain_lna = 30.0
tx_gain_pad = 42.0
# ppm_err = 0.0

# ---- Network ----

[net_info]
mcc = 901  # Shared international code
mnc = 9999

# ---- Cell ----

[cell_info]
freq_band = 4                # Counts in steps of 100 MHz
main_carrier = 1521          # Counts in steps of 25 kHz
duplex_spacing = 4           # 5 MHz in this band
freq_offset = 0              # In Hz
reverse_operation = false    # The uplink lies below the downlink

# A second carrier adds four traffic slots.
# secondary_carrier = 1522

location_area = 2
colour_code = 1

# Calls to these identities never leave the cell.
local_ssi_ranges = [
    [0, 90],
]

# What the cell tells radios that it offers.
system_wide_services = true  # Otherwise radios show a fallback cell
voice_service = true

# hangtime_secs = 5

# ---- Link to the wider network ----

[brew]
host = "brew.example.invalid"
tls = true
username = 262000100
password = "fake-brew-secret"
# password = "fake-earlier-secret"

# ---- Web page and API ----

[dashboard]
bind = "0.0.0.0"
port = 8080
${loginLines(login)}

# ---- Optional parts ----

# [security]
# issi_whitelist = [2620001, 2620002]

# [emergency]
# clear_timeout_secs = 30
`;
}
