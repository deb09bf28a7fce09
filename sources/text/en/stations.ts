import { counted } from './counted';

export const stations = {
    welcome: {
        pitch: 'Watch your radios, calls and RF, answer emergencies and change the config, wherever you are.',
        tryDemo: 'Try Demo Mode',
        privacy: 'No account. Tetrode talks only to your own station.',
    },
    addStation: 'Add station',
    picker: {
        title: 'Stations',
        saved: 'Saved stations',
        footer: 'Only the open station is watched. Switching closes its stream.',
        neverSeen: 'Not seen yet',
        seen: (time: string, radios: number): string => `Seen ${time} with ${counted(radios, 'radio')}`,
        lastState: { online: 'Was online', offline: 'Was offline', rejected: 'Sign-in refused' },
        edit: (name: string): string => `Edit ${name}`,
    },
    menu: { manage: 'This station', app: 'This app' },
    form: {
        addTitle: 'Add Station',
        editTitle: 'Edit Station',
        namePlaceholder: 'Hilltop site',
        host: 'Host',
        hostPlaceholder: '192.168.1.20',
        hostHint: 'An IP address, a name, or the dashboard’s whole URL.',
        port: 'Port',
        tls: 'TLS',
        tlsOn: 'Needs a certificate that this device trusts',
        tlsOff: 'Unencrypted, so use your own network or a VPN',
        signInFooter: 'Kept only in this device’s secure store.',
        token: 'API token',
        tokenHint: 'For a FlowStation, leave this empty and tap Test.',
        username: 'Username',
        password: 'Password',
        test: 'Test',
        saveNeedsTest: 'Save becomes available once the test has passed.',
        badPort: 'Enter a number from 1 to 65535.',
        badToken: 'A token has no spaces or accented letters. Paste it again.',
        hostProblems: {
            empty: 'Enter the station’s address.',
            scheme: 'Use an address that starts with http:// or https://, or leave that part out.',
            hasLogin: 'Leave the username and password out of the address. Test will ask for them.',
            port: 'The number after the colon must be from 1 to 65535.',
            malformed: 'That is not an IP address or a host name. Check it for typing slips.',
        },
    },
    test: {
        reached: 'Station reached',
        signedIn: 'Signed in',
        liveEvents: 'Live events',
        reachFailed: 'Station not reached',
        signInFailed: 'Not signed in',
        liveFailed: 'No live events',
        version: (version: string): string => `Version ${version}`,
        radios: (count: number): string => `${counted(count, 'radio')} registered`,
        noSignIn: 'No sign-in needed',
        missing: {
            token: 'This station needs its API token. Enter it above and test again.',
            login: 'This FlowStation needs its dashboard login. Enter it above and test again.',
        },
        advice: {
            unreachable:
                'Nothing answered. Check the host and port, that the station is running, and that its dashboard is enabled (FlowStation needs a [dashboard] table in its config).',
            notAStation:
                'Something answered, but not a station. Check the port, and whether this network wants you to sign in first.',
            certificate: 'With TLS, a self-signed certificate is refused: use one that this device trusts.',
            tokenRejected: 'Token rejected. Check it and test again.',
            loginRejected: 'Login rejected. Check it carefully: five failures lock you out for a while.',
        },
        openStation: {
            title: 'This station has no password',
            body: 'Anyone who can reach it has full control. Set a dashboard login in its config.',
        },
        localNetwork: {
            title: 'Is Tetrode allowed on the local network?',
            body: 'On iPhone and iPad, switch on Local Network in the system settings for Tetrode. If you have just allowed it, try again.',
            action: 'Open system settings',
        },
    },
    deletion: {
        title: (name: string): string => `Delete ${name}?`,
        message:
            'Its sign-in, message and emergency history, names, profiles and config history are removed from this device. The station itself is not changed.',
    },
};
