export const RoomCheckLink = () => null;
