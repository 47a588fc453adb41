import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {selectSettings} from '../store/settings';
import {useAppSelector} from '../store/store';

const darkTheme = {
  background: '#080B10',
  surface: '#131820',
  surfaceRaised: '#1C232E',
  border: '#273040',
  text: '#F3F6FA',
  textSecondary: '#9BA8BA',
  accent: '#4FD6EA',
  onAccent: '#03222A',
  danger: '#FF6B70',
  warning: '#FFBE55',
};

export type Theme = typeof darkTheme;
export type ThemeColor = keyof Theme;

const lightTheme: Theme = {
  background: '#F2F4F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E8ECF2',
  border: '#DBE1EA',
  text: '#10151C',
  textSecondary: '#556173',
  accent: '#006C82',
  onAccent: '#FFFFFF',
  danger: '#BE1E28',
  warning: '#855000',
};

const themes = {dark: darkTheme, light: lightTheme};

type ColorScheme = keyof typeof themes;

/** Colours that are the same in both themes. */
export const fixedColors = {
  bar: '#000000',
  activeTab: darkTheme.accent,
  onActiveTab: darkTheme.onAccent,
  dimmedTab: darkTheme.surfaceRaised,
  inactiveTab: '#8F9BAD',
  inactiveTrack: '#6B778A',
  annotation: '#FF3B45',
  annotationLabel: '#D81E2A',
  accentFill: lightTheme.accent,
  dangerFill: lightTheme.danger,
  onFill: '#FFFFFF',
  scrim: '#000000B3',
};

export const spacing = {screen: 16, betweenCards: 12};
export const radii = {card: 18, button: 16, tile: 12, badge: 7};
export const MIN_TOUCH_SIZE = 44;

/** The fill of badges and icon tiles: a `#RRGGBB` colour at 13 % opacity. */
export const getTint = (color: string): string => `${color}21`;

/** Overrides the user's appearance for a subtree, such as the camera or a report page. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

const useAppliedColorScheme = (): ColorScheme => {
  const override = useContext(ColorSchemeContext);
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return override ?? (appearance === 'automatic' ? systemScheme : appearance);
};

export const useTheme = (): Theme => themes[useAppliedColorScheme()];

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
) => {
  const styleSheets = {
    dark: StyleSheet.create(createStyles(darkTheme)),
    light: StyleSheet.create(createStyles(lightTheme)),
  };
  return (): Styles => styleSheets[useAppliedColorScheme()];
};
