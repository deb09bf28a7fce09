export function createFakeGlance() {
    return {};
}
