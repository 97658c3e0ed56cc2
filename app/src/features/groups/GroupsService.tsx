export const GroupsService = () => null;
