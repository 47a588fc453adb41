import {createContext} from 'react';

/** True inside a report page, where components leave out their controls. */
export const PrintContext = createContext(false);
