import type {PropsWithChildren} from 'react';
import {AccessGate} from '../access/AccessGate';
import {Screen} from './Screen';
import type {TopBarProps} from './TopBar';

/** A tool's frame, which shows the access gate instead of the tool. */
export const ToolScreen = ({
  isGated,
  children,
  ...topBarProps
}: PropsWithChildren<TopBarProps & {isGated: boolean}>) => (
  <Screen {...topBarProps}>{isGated ? <AccessGate /> : children}</Screen>
);
