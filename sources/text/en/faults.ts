type Detail = string | null;

export const faults = {
    station: {
        tokenRejected: (): string => 'Token rejected. Check the API token in Edit Station.',
        loginRejected: (): string => 'Login rejected. Check the username and password in Edit Station.',
        lockedOut: (seconds: Detail): string =>
            `The station has locked logins after too many failures. Try again in ${seconds ? `${seconds} s` : 'a while'}.`,
        refused: (reason: Detail): string =>
            reason ? `The station refused: ${reason}` : 'The station refused. Check that this still applies.',
        noAnswer: (): string => 'The station did not answer in time. Check what it did before you try again.',
        offline: (): string => 'The station is offline, so nothing was sent.',
        unsupported: (): string => 'This station’s software cannot do that.',
        unreachable: (): string => 'The station cannot be reached.',
        notAStation: (): string =>
            'Something other than a station answered. If this network has a sign-in page, open it in a browser first.',
        gateway: (status: Detail): string => `A proxy answered (${status}), but cannot reach the station behind it.`,
        redirected: (target: Detail): string =>
            `The address redirects to ${target || 'another one'}. That can be a network’s sign-in page, or a station that wants TLS.`,
        basicAuth: (): string =>
            'The address asks for HTTP Basic sign-in. Remove it from the proxy, or update FlowStation to 0.3.4 or later.',
        badReply: (): string => 'The station’s answer could not be read. Its software may be too old or too new.',
        feedBlocked: (): string =>
            'The station answers, but its live events do not get through. A proxy in between must allow WebSockets.',
        silent: (): string => 'The station has stopped sending events.',
        tooLarge: (): string =>
            'The station sent more in one piece than Tetrode accepts (4 MB an event, 8 MB a reply).',
        tooManyRadios: (): string =>
            'The station reports more than Tetrode shows (10,000 radios, or 1,000 calls or emergencies at once).',
    },
    storage: {
        damaged: 'A damaged record on this device was set aside. Everything else is intact.',
        newer: 'Some data was saved by a newer Tetrode and is left untouched. Update the app to use it.',
        unreadable: 'Some saved data could not be read. It is left untouched; try restarting the app.',
        notSaved: 'Could not save on this device. Free some storage space.',
    },
    unexpected: 'Something went wrong in the app. Try again.',
};
