export function createFakeAlerts() {
    return {};
}
