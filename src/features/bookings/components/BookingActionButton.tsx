import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';

import {PillButton} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useIsNarrowScreen} from '@shared/hooks';

/** Takes half of a wrapping row. On a narrow screen the label needs the icon's space. */
export function BookingActionButton({
  icon,
  ...buttonProps
}: ComponentProps<typeof PillButton>) {
  const isNarrow = useIsNarrowScreen();
  return (
    <PillButton
      {...buttonProps}
      icon={isNarrow ? undefined : icon}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {flexBasis: '40%', flexGrow: 1, paddingHorizontal: SPACING_SCALE.xs},
});
