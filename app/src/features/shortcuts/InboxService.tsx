export const InboxService = () => null;
