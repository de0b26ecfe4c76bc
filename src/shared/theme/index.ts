export {createStylesHook} from './createStylesHook';
export {ThemeProvider, useReducedMotion, useTheme} from './ThemeProvider';
