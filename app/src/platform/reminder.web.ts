// A closed page can be woken only by a push server, which would learn who keeps a diary.
export const askToRemind = async (): Promise<boolean> => false;

export async function scheduleReminder(): Promise<void> {}

export async function scheduleDueDays(): Promise<void> {}
