export const integrations = {
    cover: {
        covered: 'The station’s bot reports each emergency, whether or not Tetrode is open.',
        noBot: 'This station has no bot alerts.',
        off: 'The station’s bot alerts are off.',
        noToken: 'The station’s bot has no token yet.',
        noChats: 'The station’s bot has no chat to write to.',
        notConfigured:
            'The config has no [emergency] table, so the station sends the bot no emergencies and drops them after 5 s.',
        excluded: 'The config keeps emergencies from the bot.',
        needsRestart: 'The bot reports emergencies once the station has restarted.',
    },
};
