export function tick(): void {}

export function confirm(): void {}
