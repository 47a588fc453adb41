export interface Camera {}
