import type {PropsWithChildren} from 'react';
import {AccessGate} from '../access/AccessGate';
import {Screen, type ScreenProps} from './Screen';

/** A tool's frame, which shows the access gate instead of the tool. */
export const ToolScreen = ({
  isGated,
  children,
  ...screenProps
}: PropsWithChildren<ScreenProps & {isGated: boolean}>) => (
  <Screen {...screenProps}>{isGated ? <AccessGate /> : children}</Screen>
);
