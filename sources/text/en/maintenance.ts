import { counted } from './counted';

const OFF_THE_AIR = 'The cell goes off the air until the station is back, and every radio must register again.';

export const maintenance = {
    title: 'Maintenance',
    cutCalls: {
        none: 'No calls are active.',
        some: (count: number, calls: string): string => `This cuts ${counted(count, 'active call')}: ${calls}.`,
        between: (caller: string, peer: string): string => `${caller} to ${peer}`,
    },
    cutsUpdate: 'It also breaks off the update that is being installed.',
    power: 'Power',
    restart: {
        action: 'Restart',
        hint: 'Off the air until the station is back',
        later: 'Later',
        title: 'Restart the station?',
        message: OFF_THE_AIR,
    },
    shutdown: {
        action: 'Shut down',
        hint: 'Off the air until it is started again',
        title: 'Shut down the station?',
        word: 'SHUTDOWN',
        effects: {
            powersOff: 'The station powers off. It cannot be started from the app: someone must switch it on again.',
            stopsSoftware:
                'This stops the station software and leaves its computer on. It cannot be started again from the app: someone must start it on that computer, or cycle its power.',
            standby: 'The cell goes off the air and the station stands by. Restart brings it back.',
            simulated: 'The simulated station goes offline. “Retry now” starts it again.',
        },
        done: 'The station is shutting down',
    },
    following: {
        underWay: {
            restart: 'Restarting the station',
            update: 'Restarting to finish the update',
            carrierOn: 'Turning the secondary carrier on',
            carrierOff: 'Turning the secondary carrier off',
        },
        stages: {
            asking: 'Waiting for the station to agree.',
            stopping: 'The station is stopping.',
            down: 'Offline until the station is back.',
        },
        done: {
            restart: 'The station is back',
            update: 'The update is installed',
            carrierOn: 'The secondary carrier is on',
            carrierOff: 'The secondary carrier is off',
        },
        nowRunning: (version: string): string => `The station runs ${version}.`,
        failures: {
            timedOut: {
                title: 'Check station',
                body: 'It has not finished restarting after 120 s. Look at its power, network and service.',
            },
            notApplied: {
                title: 'The change did not take effect',
                body: 'The station restarted, but runs as it did before. Its System Log may say why.',
            },
            onFallback: {
                title: 'The station is back on its fallback config',
                body: 'It could not load its own. Mend that in Config, or go back to an earlier one.',
            },
        },
    },
    update: {
        title: 'Software',
        current: 'Current version',
        available: 'Available version',
        checkedAt: (moment: string): string => `Checked ${moment}`,
        check: 'Check for updates',
        checking: 'Asking for the latest release…',
        verdicts: { available: 'Update available', upToDate: 'Up to date', unknown: 'Could not check' },
        unknownAdvice: 'The station could not find out the latest version. Check its internet connection.',
        notInstallable: 'This station cannot install it from the app. Update it on its own computer.',
        install: 'Install update',
        confirm: {
            title: 'Install the update?',
            message:
                'The station fetches and installs its newest software, which can take many minutes. It then restarts by itself and cuts any call at that moment.',
            action: 'Install',
        },
        log: 'Update log',
        noOutput: 'No output yet.',
        hideLog: 'Hide log',
        running: 'Installing. You can leave this screen.',
        nothingNew: 'The station found nothing new to install.',
        failed: 'The update failed. The station still runs its old version.',
    },
    brightness: {
        title: 'Station screen',
        label: 'Brightness',
        unreadable: 'Could not read the station’s screen brightness',
    },
    carrier: {
        title: 'Carriers',
        main: 'Main carrier',
        secondary: 'Secondary carrier',
        footer: 'A secondary carrier adds four timeslots for calls. Switching it restarts the station.',
        unsupported: 'This station’s software cannot run a secondary carrier.',
        turnOn: { title: 'Turn the secondary carrier on?', action: 'Turn on' },
        turnOff: { title: 'Turn the secondary carrier off?', action: 'Turn off' },
        message: `The station restarts to apply this. ${OFF_THE_AIR}`,
        number: 'Carrier number',
        numberHint: 'Usually the one next to the main carrier, 25 kHz away. Your licence must cover it.',
        badNumber: (highest: number): string => `Enter a whole number from 0 to ${highest}.`,
        sameAsMain: 'That is the main carrier. Enter another number.',
        sampleRate: 'Sample rate',
        sampleRateHint:
            'Two carriers need one that suits your SDR: usually 600000 for an SXceiver or µCell, 1000000 for a Pluto and 512000 for others.',
        badSampleRate: 'Enter the rate in Hz as a multiple of 2000, such as 600000.',
        next: 'Continue',
        steps: {
            confirm: 'Confirm',
            stop: 'Stop',
            apply: 'Apply',
            reconnect: 'Wait for reconnect',
            done: 'Done',
        },
    },
};
