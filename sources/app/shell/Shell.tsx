import { useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConsoleNavigator } from '@/app/navigation/ConsoleNavigator';
import { DialogHost } from '@/dialogs/DialogHost';
import { createDialogStack, DialogsContext } from '@/dialogs/dialogs';
import { ConnectionContext } from '@/hooks/useConnection';
import { useRuntime } from '@/hooks/useRuntime';
import { usePermissionOffer } from '@/screens/alerts/usePermissionOffer';
import { EmergencyBanner } from '@/screens/emergencies/EmergencyBanner';

export function Shell(): ReactNode {
    const { current } = useRuntime();
    const connection = useContext(ConnectionContext);
    const [dialogs] = useState(createDialogStack);

    usePermissionOffer(dialogs);
    // A question about one station must not be answered for another.
    useEffect(() => current.subscribe(dialogs.dismissAll), [current, dialogs]);

    return (
        <DialogsContext value={dialogs}>
            <View style={styles.window}>
                {connection && <EmergencyBanner key={connection.id} />}
                <DialogHost stack={dialogs}>
                    <ConsoleNavigator />
                </DialogHost>
            </View>
        </DialogsContext>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    window: {
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingLeft: runtime.insets.left,
        paddingRight: runtime.insets.right,
        backgroundColor: theme.colors.page,
    },
}));
