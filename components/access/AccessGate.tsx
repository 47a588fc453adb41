export const AccessGate = () => null;
