export const AppLock = ({ children }: { children: React.ReactNode }) => children;
