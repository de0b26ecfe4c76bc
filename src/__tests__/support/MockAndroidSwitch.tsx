import {createElement} from 'react';

interface AndroidSwitchProps {
  on: boolean;
  enabled: boolean;
}

/** Renders the iOS host component, which is the only switch that Testing Library recognizes. */
export function MockAndroidSwitch({on, enabled, ...props}: AndroidSwitchProps) {
  return createElement('RCTSwitch', {...props, value: on, disabled: !enabled});
}
