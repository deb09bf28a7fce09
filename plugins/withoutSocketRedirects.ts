import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'super.onCreate()';
const REFUSE_REDIRECTS =
    'com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { it.followRedirects(false) }';

/** Android's WebSocket follows a redirect, and would take a station's session cookie along to any host. */
export const withoutSocketRedirects: ConfigPlugin = (config) =>
    withMainApplication(config, (application) => {
        const source = application.modResults;
        if (!source.contents.includes(ANCHOR)) throw new Error(`MainApplication no longer calls ${ANCHOR}`);
        if (!source.contents.includes(REFUSE_REDIRECTS)) {
            source.contents = source.contents.replace(ANCHOR, `${ANCHOR}\n    ${REFUSE_REDIRECTS}`);
        }
        return application;
    });
