import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ConfirmCard } from './ConfirmCard';
import type { DialogStack, Layer } from './dialogs';
import { PromptCard } from './PromptCard';
import { SlideUpPanel } from './SlideUpPanel';
import { ToastTray } from './ToastTray';

function contentOf(layer: Layer): ReactNode {
    switch (layer.kind) {
        case 'confirm':
            return <ConfirmCard confirmation={layer.confirmation} close={layer.close} />;
        case 'prompt':
            return <PromptCard prompt={layer.prompt} close={layer.close} />;
        case 'sheet':
            return <SlideUpPanel sheet={layer.sheet} close={layer.close} />;
    }
}

/** Draws dialogs over its children and no further. React Native's Modal would cover the emergency banner too. */
export function DialogHost({ stack, children }: { stack: DialogStack; children: ReactNode }): ReactNode {
    const layers = useStore(stack.layers);
    return (
        <View style={styles.fill}>
            <View aria-hidden={layers.length > 0} style={styles.fill}>
                {children}
            </View>
            {layers.map((layer) => (
                <View key={layer.id} aria-hidden={layer !== layers.at(-1)} style={styles.layer}>
                    {contentOf(layer)}
                </View>
            ))}
            <ToastTray store={stack.currentToast} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
