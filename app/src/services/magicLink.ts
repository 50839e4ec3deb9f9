export function listenForMagicLinks(): void {}
