import {StyleSheet, Text} from 'react-native';
import {ThemedText} from '@shared/components';
import type {ColorName} from '@shared/constants';
import {useOpenUrl} from '@shared/hooks';
import {splitLinks} from '../services/textLinks';

interface MessageTextProps {
  text: string;
  color: ColorName;
}

/** Text that can be copied, with pressable web links. */
export function MessageText({text, color}: MessageTextProps) {
  const openUrl = useOpenUrl();

  return (
    <ThemedText selectable color={color}>
      {splitLinks(text).map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openUrl(segment.text)}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
