import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { transformFileSync } from '@babel/core';
import { PROJECT_ROOT } from '../../dev/preview/expoCli';
import { freshOutput } from './output';

export type Layout = (props: object, environment: object) => Record<string, unknown>;

const AS_METRO_DOES = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false };

/** Babel turns a function marked 'widget' into the text that the app hands to the extension. */
function compileLayout(name: string): string {
    const file = path.join(PROJECT_ROOT, 'sources/device/glance/ios', `${name}.tsx`);
    const compiled = transformFileSync(file, { cwd: PROJECT_ROOT, envName: 'production', caller: AS_METRO_DOES });
    const exports: Record<string, string> = {};
    vm.runInNewContext(compiled?.code ?? '', { exports, require: () => ({}) });
    return `(${exports[name]})`;
}

/** Builds the JavaScript side of the iOS widget extension, and gives the function that loads a layout into it. */
export function buildWidgetExtension(): (name: string) => Layout {
    const bundle = path.join(freshOutput('widgets'), 'ExpoWidgets.bundle');
    const script = path.join(PROJECT_ROOT, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
    execFileSync(process.execPath, [script, PROJECT_ROOT, '--bundle-output', bundle], { stdio: 'inherit' });

    return (name) => {
        const extension = vm.createContext();
        vm.runInContext(readFileSync(bundle, 'utf8'), extension);
        extension.__expoWidgetLayout = vm.runInContext(compileLayout(name), extension);
        return extension.__expoWidgetRender;
    };
}
